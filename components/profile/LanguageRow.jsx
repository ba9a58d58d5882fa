import { useState } from 'react';
import { View } from 'react-native';
import Dialog from '@/components/Dialog';
import ListRow from '@/components/ListRow';
import RadioOption from '@/components/RadioOption';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

export default function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { listLanguages } = useServices().language;
  const [languagePreference, setLanguagePreference] = useSetting('languagePreference');
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [
    { code: null, name: t('language.system') },
    ...listLanguages().sort((left, right) => i18n.compareTexts(left.name, right.name)),
  ];
  const selectedOption = options.find(({ code }) => code === languagePreference) ?? options[0];

  function chooseLanguage(code) {
    setIsChoosing(false);
    setLanguagePreference(code);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        details={[selectedOption.name]}
        onPress={() => setIsChoosing(true)}
      />
      <Dialog isVisible={isChoosing} title={t('language.title')} onClose={() => setIsChoosing(false)}>
        <View role="radiogroup" aria-label={t('language.title')}>
          {options.map((option) => (
            <RadioOption
              key={option.code}
              label={option.name}
              accessibilityLanguage={option.code ?? i18n.language}
              isChecked={option === selectedOption}
              onPress={() => chooseLanguage(option.code)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}
