import {memo, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Sex} from '../../athletics/types';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName, useCurrentAthlete} from '../../contexts/LogbookContext';
import {useTheme} from '../../contexts/ThemeContext';
import {space} from '../../theme/metrics';
import {IconButton} from '../Button';
import {DropdownButton} from '../Dropdown';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {Text} from '../Text';
import {Touch} from '../Touch';
import {usePreferences} from '../usePreferences';
import {AthleteChooser, useAthleteChoices} from './AthleteChooser';

function useAthleteChoice() {
  const athleteId = useCurrentAthlete()?.id ?? null;
  const [, changePreferences] = usePreferences();
  const [choosing, setChoosing] = useState(false);
  const choose = (id: string | null) => changePreferences({athleteId: id});
  return {
    athleteId,
    name: useAthleteName(athleteId),
    choose,
    open: () => setChoosing(true),
    chooser: choosing && (
      <AthleteChooser
        athleteId={athleteId}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    ),
  };
}

/** Who the next save is for, between arrows that step through the squad. */
export function AthleteCarousel() {
  const {t} = useLanguage();
  const {largeText} = useTheme();
  const {athleteId, name, choose, open, chooser} = useAthleteChoice();
  const ids = useAthleteChoices().map(choice => choice.value);
  const step = (by: number) =>
    choose(ids.at((ids.indexOf(athleteId) + by) % ids.length) ?? null);

  return (
    <Row style={styles.carousel}>
      <IconButton
        icon="chevron-left"
        label={t('athletes.previous')}
        disabled={ids.length === 1}
        onPress={() => step(-1)}
      />
      <Touch
        aria-label={t('common.labelled', {
          label: t('athletes.athlete'),
          value: name,
        })}
        style={styles.name}
        onPress={open}>
        <Text
          variant={largeText ? 'strong' : 'title'}
          centered
          numberOfLines={2}>
          {name}
        </Text>
        <Icon name="caret-down" size={14} />
      </Touch>
      <IconButton
        icon="chevron-right"
        label={t('athletes.next')}
        disabled={ids.length === 1}
        onPress={() => step(1)}
      />
      {chooser}
    </Row>
  );
}

export const AthleteButton = memo(function CurrentAthleteButton() {
  const {t} = useLanguage();
  const {name, open, chooser} = useAthleteChoice();
  return (
    <>
      <DropdownButton
        icon="user"
        label={t('athletes.athlete')}
        chosen={name}
        onPress={open}
      />
      {chooser}
    </>
  );
});

/** Tells a form the sex of each athlete who is chosen. */
export function useAthleteSex(onSex: (sex: Sex) => void) {
  const {id, sex} = useCurrentAthlete() ?? {};
  const apply = useEffectEvent(onSex);
  useEffect(() => {
    if (sex) {
      apply(sex);
    }
  }, [id, sex]);
}

const styles = StyleSheet.create({
  carousel: {gap: 0, paddingHorizontal: space.md},
  name: {flex: 1, flexDirection: 'row', gap: space.sm},
});
