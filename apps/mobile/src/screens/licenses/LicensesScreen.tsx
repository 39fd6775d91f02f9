import { useState } from 'react';
import { Platform } from 'react-native';
import { LinkRow } from '../../features/legal/links.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { getRowPosition, Header, Row, Screen, ScreenList, Sheet, Text } from '../../ui/index.ts';
import { NATIVE_LIBRARIES } from './native-libraries.ts';
import packageLicenses from './package-licenses.json';

const LIBRARIES = [...packageLicenses.packages, ...(Platform.OS === 'web' ? [] : NATIVE_LIBRARIES)];

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const [openPackage, setOpenPackage] = useState<{ name: string; textIndex: number }>();
  return (
    <Screen>
      <Header title={t('about.licenses')} />
      <ScreenList
        data={LIBRARIES}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => {
          const position = getRowPosition(index, LIBRARIES.length);
          const rowProps = { title: item.name, subtitle: item.license, position };
          if ('url' in item) return <LinkRow {...rowProps} url={item.url} />;
          return <Row {...rowProps} hasChevron onPress={() => setOpenPackage(item)} />;
        }}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(undefined)}>
          <Text variant="caption">{packageLicenses.texts[openPackage.textIndex]}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
