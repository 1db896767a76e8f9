import type { ReactElement } from 'react';
import { Blank } from './Blank';
import { Button } from './Button';
import { showAlarms } from './links';
import { Page } from './Page';

/** For a link or a history entry that outlived its record. */
export function Gone({ title }: { title: string }): ReactElement {
  return (
    <Page title={title}>
      <Blank title="Nothing here" text="It was deleted, or it is long over.">
        <Button label="See my alarms" onPress={showAlarms} />
      </Blank>
    </Page>
  );
}
