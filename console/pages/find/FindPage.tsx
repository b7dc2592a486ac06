import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {lookUpRoute} from '../../../models/operatorDesk';
import {
  Button,
  EmptyState,
  ErrorNotice,
  FieldError,
  ListTop,
  SearchBox,
  Stack,
} from '../../../src/components';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {goTo, useAddress} from '../../frame/address';
import {useLazyLookUpQuery} from './findApi';
import {OrderView} from './OrderView';
import {UserView} from './UserView';

export function FindPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'find'});
  const [, kind, id, side] = useAddress();
  const [lookUp] = useLazyLookUpQuery();
  const form = useApiForm({
    schema: lookUpRoute.query,
    defaultValues: {q: ''},
    save: typed => lookUp(typed).unwrap(),
    onSaved: ({match}) => goTo('find', ...(match ? [match.kind, match.id] : ['nothing'])),
  });
  const {field, fieldState} = useController({control: form.control, name: 'q'});
  return (
    <>
      <ListTop>
        <Stack row gap={8}>
          <Stack fill>
            <SearchBox
              autoFocus
              placeholder={t('placeholder')}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={form.submit}
            />
          </Stack>
          <Button small label={t('action')} onPress={form.submit} />
        </Stack>
        <FieldError error={fieldState.error?.message} />
        <ErrorNotice {...form.failure} />
      </ListTop>
      {id && kind === 'user' && (
        <UserView key={id} id={id} side={side === 'seller' ? side : 'buyer'} />
      )}
      {id && kind === 'order' && <OrderView key={id} id={id} />}
      {!id && (
        <EmptyState
          icon="text-search"
          title={t(kind ? 'nothing' : 'invitation')}
          message={t('hint')}
        />
      )}
    </>
  );
}
