import type { Place } from '@route-alarm/core';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { openScreen } from '@/components/links';
import { PlaceFinder } from '@/components/pickers/PlaceFinder';
import { changeAlarmDraft } from '@/components/trip/alarmDraft';
import { StepPage } from '../components/StepPage';

function goTo(place: Place): void {
  Keyboard.dismiss();
  changeAlarmDraft({ place });
  openScreen('new/arrival');
}

export function DestinationScreen(): ReactElement {
  return (
    <StepPage step={1} list>
      <PlaceFinder label="Where do you need to be?" onPick={goTo} />
    </StepPage>
  );
}
