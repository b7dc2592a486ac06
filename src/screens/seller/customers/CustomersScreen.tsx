import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Customer,
  type CustomerSort,
  customerSorts,
  LONGEST_CUSTOMER_QUERY,
} from '../../../../models/customers';
import {formatVnd} from '../../../../models/money';
import {
  Badge,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  PickerSheet,
  SearchBox,
  Stack,
  Text,
} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useDebounced} from '../../../hooks/useDebounced';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {
  useCustomerSheetLinkMutation,
  useCustomersInfiniteQuery,
  useCustomerSummaryQuery,
} from '../../../services/salesApi';
import {ageOf} from '../orders/ageOf';
import {CustomerRow} from './components/CustomerRow';
import {Summary} from './components/Summary';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation();
  const {openBrowser} = useServices();
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<CustomerSort>('spent');
  const [sorting, setSorting] = useState(false);
  const [repeatOnly, setRepeatOnly] = useState(false);
  const [linkToSheet] = useCustomerSheetLinkMutation();
  const q = useDebounced(typed.trim());
  const summary = useCustomerSummaryQuery();
  const list = useCustomersInfiniteQuery({q, sort, who: repeatOnly ? 'repeat' : 'all'});
  const both = {...list, refetch: () => Promise.all([list.refetch(), summary.refetch()])};
  const totals = summary.currentData;
  useRefetchOnReturn(both);

  const exportAll = {
    icon: 'tray-arrow-down',
    label: t('customers.export'),
    onPress: () => attempt(async () => openBrowser((await linkToSheet().unwrap()).url)),
  } as const;

  function showAll(): void {
    setTyped('');
    setRepeatOnly(false);
  }

  return (
    <AppScreen
      title={t('navigation.tabs.Customers')}
      savedAt={list.fulfilledTimeStamp}
      beneathTitle={
        <SearchBox
          placeholder={t('customers.search')}
          maxLength={LONGEST_CUSTOMER_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }>
      <PagedList
        query={both}
        header={
          totals?.customers !== 0 && (
            <>
              {totals && !q && <Summary {...totals} />}
              <ChipRow>
                <Chip
                  icon="sort"
                  label={t(`customers.sorts.${sort}`)}
                  onPress={() => setSorting(true)}
                />
                <Chip
                  label={t('customers.repeat')}
                  selected={repeatOnly}
                  onPress={() => setRepeatOnly(!repeatOnly)}
                />
                <Chip {...exportAll} label="CSV" aria-label={exportAll.label} />
              </ChipRow>
            </>
          )
        }
        empty={
          q || repeatOnly ? (
            <EmptyState
              icon="account-search-outline"
              title={t('customers.noMatch')}
              action={{label: t('common.seeAll'), onPress: showAll}}
            />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('customers.none')}
              message={t('customers.noneHint')}
              action={{label: t('ads.create'), onPress: () => navigation.navigate('AdForm')}}
            />
          )
        }
        renderItem={customer => (
          <Card onPress={() => navigation.navigate('Customer', {id: customer.id})}>
            <CustomerRow
              customer={customer}
              detail={ageOf(customer.lastOrderAt, t)}
              trailing={<Totals {...customer} />}
            />
          </Card>
        )}
      />
      <PickerSheet
        visible={sorting}
        title={t('customers.sort')}
        options={customerSorts.map(value => ({value, label: t(`customers.sorts.${value}`)}))}
        value={sort}
        onChange={setSort}
        onClose={() => setSorting(false)}
      />
    </AppScreen>
  );
}

function Totals({spentVnd, orders}: Customer): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap={4} align="flex-end">
      <Text variant="strong" weight={900}>
        {formatVnd(spentVnd)}
      </Text>
      <Badge
        sentence
        label={t('overview.orderCount', {count: orders})}
        {...(orders > 1 ? {tone: 'success', icon: 'repeat'} : {tone: 'text'})}
      />
    </Stack>
  );
}
