import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';
import {useLanguage} from '../../contexts/LanguageContext';
import {useOffsetMs} from './useStarter';

export function CalibrationRow() {
  const {t, format} = useLanguage();
  const navigation = useNavigation();
  return (
    <ListRow
      ground="card"
      icon="crosshairs"
      title={t('calibration.title')}
      hint={format.ms(useOffsetMs())}
      onPress={() => navigation.navigate('calibration')}
    />
  );
}
