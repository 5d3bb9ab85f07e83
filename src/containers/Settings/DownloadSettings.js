import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useConfirm } from '../../components/useConfirm';
import { useDownloadActions, useStorageUsed } from '../../store/bookDownloads';
import { SPACING } from '../../theme';
import { formatMegabytes } from '../../utils/format';
import ToggleRow from './ToggleRow';

function DownloadSettings() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const { byteCount, downloadCount } = useStorageUsed();
  const { removeAllDownloads } = useDownloadActions();
  const size = formatMegabytes(byteCount);

  function confirmRemoval() {
    confirm({
      title: t('downloads.confirmTitle'),
      message: t('downloads.confirmMessage', { size }),
      confirmLabel: t('downloads.confirm'),
      isDestructive: true,
      onConfirm: removeAllDownloads,
    });
  }

  return (
    <>
      <SectionHeader title={t('downloads.title')} />
      <RowGroup>
        <ToggleRow name="wifiOnly" />
        <Row
          trailing={
            downloadCount > 0 && (
              <Button
                mode="outlined"
                isCompact
                label={t('downloads.remove')}
                onPress={confirmRemoval}
              />
            )
          }
          style={styles.storage}>
          <Text>{t('downloads.storageUsed')}</Text>
          <Caption>
            {t('downloads.usage', { count: downloadCount, size })}
          </Caption>
        </Row>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  storage: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default DownloadSettings;
