import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {space} from '../theme/metrics';
import {useSurface} from './Card';
import {ChoiceList, type ChoiceListProps, SEARCHABLE_FROM} from './ChoiceList';
import {Dialog} from './Dialog';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {Touch} from './Touch';

interface ButtonProps {
  label: string;
  icon: IconName;
  chosen: string;
  onPress(): void;
}

export function DropdownButton({label, icon, chosen, onPress}: ButtonProps) {
  const {t} = useLanguage();
  return (
    <Touch
      aria-label={t('common.labelled', {label, value: chosen})}
      style={[useSurface(), styles.button]}
      onPress={onPress}>
      <Row style={styles.value}>
        <Icon name={icon} size={15} tone="action" />
        <Text variant="strong" numberOfLines={2}>
          {chosen}
        </Text>
      </Row>
      <Icon name="chevron-down" size={12} tone="muted" />
    </Touch>
  );
}

export function Dropdown<Value extends string | null | undefined>({
  label,
  icon,
  choices,
  value,
  onChange,
}: ChoiceListProps<Value> & Pick<ButtonProps, 'label' | 'icon'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <DropdownButton
        label={label}
        icon={icon}
        chosen={choices.find(choice => choice.value === value)?.label ?? label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={label}
          tall={choices.length >= SEARCHABLE_FROM}
          onClose={() => setOpen(false)}>
          <ChoiceList
            choices={choices}
            value={value}
            onChange={chosen => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  // With flex: 1, Yoga would measure the button as if the label had no width.
  value: {flexShrink: 1, gap: space.sm},
});
