import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {kindOf, type Post} from '../../../models/community';
import type {MenuAction} from '../../components';
import {useBlockAuthorMutation, useDeletePostMutation} from '../../services/communityApi';
import {DeleteSheet} from '../forms/DeleteSheet';
import {useReporting} from '../reports/useReporting';

/** The ⋮ menu of a post or a reply, and the sheets to draw. `onGone` follows a deletion or a block. */
export function usePostActions(
  onGone?: (post: Post) => void,
): [(post: Post) => MenuAction[], ReactNode] {
  const {t} = useTranslation();
  const [reportPost, postSheet] = useReporting('post');
  const [reportReply, replySheet] = useReporting('reply');
  const [deletePost] = useDeletePostMutation();
  const [block] = useBlockAuthorMutation();
  const [unwanted, setUnwanted] = useState<Post>();

  function actionsOn(post: Post): MenuAction[] {
    const kind = kindOf(post);
    const getRidOf = {danger: true, onPress: () => setUnwanted(post)};
    const report = (): void => (kind === 'post' ? reportPost : reportReply)(post.id);
    return post.mine
      ? [{...getRidOf, icon: 'trash-can-outline', label: t('common.delete')}]
      : [
          {icon: 'flag-outline', label: t(`reports.titles.${kind}`), onPress: report},
          {...getRidOf, icon: 'account-cancel-outline', label: t('community.block.action')},
        ];
  }

  async function remove(post: Post): Promise<{error?: unknown}> {
    const result = await (post.mine ? deletePost({id: post.id}) : block({postId: post.id}));
    if (!result.error) {
      onGone?.(post);
    }
    return result;
  }

  return [
    actionsOn,
    <>
      {postSheet}
      {replySheet}
      {unwanted && (
        <DeleteSheet
          {...(unwanted.mine
            ? t(`community.${kindOf(unwanted)}.deleting`, {returnObjects: true})
            : {
                title: t('community.block.title', {
                  name: unwanted.author.name || t('community.block.thisPerson'),
                }),
                message: t('community.block.message'),
                confirmLabel: t('community.block.confirm'),
                done: t('community.block.done'),
              })}
          onDelete={() => remove(unwanted)}
          onClose={() => setUnwanted(undefined)}
        />
      )}
    </>,
  ];
}
