import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {postLimits, publicName, writePostRoute} from '../../../models/community';
import {groupDigits} from '../../../models/money';
import {Avatar, Button, Card, FormField, Notice, Row} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useGroupQuery, useWritePostMutation} from '../../services/communityApi';
import {useMyStoreQuery} from '../../services/storeApi';
import {FormBody} from '../forms/FormBody';
import {NameSheet} from '../profile/components/NameSheet';

export function PostFormScreen({route, navigation}: ScreenProps<'PostForm'>): ReactElement {
  const {t} = useTranslation();
  const id = route.params.groupId;
  const [write] = useWritePostMutation();
  const form = useApiForm({
    schema: writePostRoute.body,
    defaultValues: {body: ''},
    save: ({body}) => write({id, body}).unwrap(),
    onSaved: post => navigation.replace('Post', {id: post.id}),
  });
  return (
    <AppScreen title={t('community.post.write')}>
      <FormBody
        form={form}
        buttons={<Button fill label={t('community.post.send')} onPress={form.submit} />}>
        <Byline groupId={id} />
        <FormField
          autoFocus
          multiline
          control={form.control}
          name="body"
          label={t('community.post.label')}
          placeholder={t('community.post.example')}
          hint={`${groupDigits(form.watch('body').length)} / ${groupDigits(postLimits.post.characters)}`}
          style={styles.body}
        />
        <Notice icon="shield-check-outline" text={t('community.post.rules')} />
      </FormBody>
    </AppScreen>
  );
}

/** The name that the post will go out under. */
function Byline({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const {currentData: group} = useGroupQuery({id: groupId});
  const {currentData: store} = useMyStoreQuery(undefined, {skip: !user?.roles.includes('seller')});
  const [naming, setNaming] = useState(false);
  const displayName = user?.displayName ?? '';
  const verified = store?.status === 'approved' ? store : undefined;
  const name = verified?.name ?? publicName(displayName);
  return (
    <Card>
      <Row
        leading={<Avatar name={name} uri={verified?.logoUrl} size={40} />}
        title={name || t('community.nameless')}
        subtitle={group?.name}
        trailing={
          !verified && (
            <Button
              small
              variant="link"
              label={t('community.rename')}
              onPress={() => setNaming(true)}
            />
          )
        }
      />
      <NameSheet displayName={displayName} visible={naming} onClose={() => setNaming(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({body: {minHeight: 200}});
