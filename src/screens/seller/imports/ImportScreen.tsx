import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Import, importFormats} from '../../../../models/imports';
import {formatMoment} from '../../../../models/time';
import {
  Badge,
  type BadgeTone,
  Card,
  FileBox,
  itemsOf,
  ListTop,
  PagedList,
  Row,
  SectionHeading,
  Text,
} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useImportsInfiniteQuery, usePreviewImportMutation} from '../../../services/importsApi';
import {counted} from './counted';
import {useExport} from './useExport';

const formatIcons = {
  plain: 'table',
  kiotviet: 'cash-register',
  shopee: 'shopping-outline',
} as const;

const statusTones: Record<Import['status'], BadgeTone> = {
  previewed: 'text',
  applying: 'gold',
  publishing: 'gold',
  done: 'success',
  failed: 'danger',
};

export function ImportScreen({navigation}: ScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const imports = useImportsInfiniteQuery({});
  const {documents} = useServices();
  const [preview] = usePreviewImportMutation();
  const exportCatalogue = useExport();
  const open = (id: string): void => navigation.navigate('ImportRun', {id});
  useRefetchOnReturn(imports);

  return (
    <AppScreen title={t('title')} savedAt={imports.fulfilledTimeStamp}>
      <PagedList
        query={imports}
        header={
          <ListTop>
            <FileBox documents={documents} upload={preview} onRead={open} />
            <Card label={t('accepted')}>
              {importFormats.map(format => (
                <Row
                  key={format}
                  icon={formatIcons[format]}
                  title={t(`formats.${format}.title`)}
                  subtitle={t(`formats.${format}.subtitle`)}
                />
              ))}
            </Card>
            <Card>
              <Row
                icon="file-download-outline"
                tone="success"
                title={t('export.title')}
                subtitle={t('export.subtitle')}
                onPress={exportCatalogue}
              />
            </Card>
            {itemsOf(imports.currentData?.pages).length > 0 && (
              <SectionHeading title={t('recent')} />
            )}
          </ListTop>
        }
        empty={
          <ListTop>
            <Text center variant="caption" tone="muted">
              {t('noneYet')}
            </Text>
          </ListTop>
        }
        renderItem={({id, status, productCount, createdAt}) => (
          <Card>
            <Row
              title={t('products', counted(productCount))}
              subtitle={formatMoment(createdAt)}
              trailing={<Badge tone={statusTones[status]} label={t(`status.${status}`)} />}
              onPress={() => open(id)}
            />
          </Card>
        )}
      />
    </AppScreen>
  );
}
