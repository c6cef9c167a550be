import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {Body, Frame} from '../../components/Frame';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {TOOLS} from '../../components/routes';
import {Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';

export function AboutScreen() {
  const {t} = useLanguage();
  const sections = [
    ...TOOLS.map(tool => [t(`${tool}.title`), t(`about.sources.${tool}`)]),
    [t('settings.language'), t('about.translations')],
    [t('about.fonts'), t('about.fontLicences')],
  ];
  return (
    <Frame title={t('about.title')}>
      <Body>
        <Logo caption={t('about.version', {version})} />
        <Notice look="info" message={t('about.unofficial')} />
        {sections.map(([title, text]) => (
          <Card key={title} title={title}>
            <Text variant="note">{text}</Text>
          </Card>
        ))}
      </Body>
    </Frame>
  );
}
