import type { Settings } from '@route-alarm/core';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { attempt } from '@/components/feedback';
import { ChecklistEditor } from '@/components/trip/ChecklistEditor';
import { ModeSwitch } from '@/components/trip/ModeSwitch';
import { PrepSlider } from '@/components/trip/PrepSlider';
import { Txt } from '@/components/Txt';
import { useEarlyAnswer } from '@/components/useEarlyAnswer';
import { agenda, useAgenda } from '@/services/agenda';
import { Group } from './Group';

export function changeSettings(changes: Partial<Settings>): Promise<void> {
  return attempt('change-settings', () => agenda.updateSettings(changes));
}

function changeTemplate({ checklist }: { checklist: string[] }): Promise<void> {
  return agenda.updateSettings({ checklistTemplate: checklist });
}

export function Defaults(): ReactElement {
  const settings = useAgenda(({ records }) => records.settings);
  const [prepText, setPrepText] = useState(`${settings.defaultPrepMinutes}`);
  const [mode, setMode] = useEarlyAnswer(settings.defaultMode, (defaultMode) =>
    changeSettings({ defaultMode }),
  );
  return (
    <Group title="For new alarms and routines">
      <Card>
        <PrepSlider
          label="Default preparation minutes"
          text={prepText}
          onChange={setPrepText}
          onSettle={(defaultPrepMinutes) => changeSettings({ defaultPrepMinutes })}
        />
        <Txt variant="strong">Default mode</Txt>
        <ModeSwitch label="Default mode" mode={mode} onChange={setMode} />
      </Card>
      <ChecklistEditor
        title="Checklist template"
        hint="Each new alarm and routine starts with a copy."
        items={settings.checklistTemplate}
        onChange={changeTemplate}
      />
    </Group>
  );
}
