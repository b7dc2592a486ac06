import {kindOf, type PostKind} from '../../../models/community';
import {defaultLanguage} from '../../../models/language';
import {found} from '../../../models/refusals';
import type {ContentKind, Exhibit} from '../../../models/reports';
import type {Queries, Transaction} from '../../platform/database';
import {findGroup} from '../../records/groups';
import {findPost, setPostTakenDown} from '../../records/posts';
import {findStoreIdOf, setTakenDown} from '../../records/products';
import {findProductOnSale} from '../../records/productViews';
import {findReview, lockReview, updateReview} from '../../records/reviews';
import {indexProducts} from '../../records/searchEntries';
import {findStore, holdStores} from '../../records/stores';
import {attachUploads, unpublishUploads} from '../../records/uploads';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {authorNameOf, openingOf} from '../steps/posts';
import {recountStars} from '../steps/reviews';

/** What a kind of content must offer to be reported. */
interface Reportable {
  /** Nothing unless the public can see it. Its `pictures` are ids. */
  exhibit(db: Queries, id: string): Promise<Exhibit | undefined>;
  /** Takes it down for a reason or, with `null`, restores it. Its author is told. */
  moderate(context: Context, tx: Transaction, id: string, reason: string | null): Promise<void>;
}

const review: Reportable = {
  async exhibit(db, id) {
    const row = await findReview(db, id);
    if (!row?.shown) {
      return undefined;
    }
    const {title, text, photos: pictures, stars, reply} = row;
    const {name: storeName} = found(await findStore(db, row.storeId));
    return {title, text, pictures, stars, reply, storeName};
  },

  async moderate(context, tx, id, reason) {
    const before = found(await lockReview(tx, id));
    const row = {...before, shown: reason === null};
    if (row.shown === before.shown) {
      return;
    }
    updateReview(tx, row);
    await (row.shown
      ? attachUploads(tx, row.buyerId, row.photos, 'public')
      : unpublishUploads(tx, row.photos));
    recountStars(tx, row);
    await notify(context, tx, row.buyerId, {
      kind: row.shown ? 'review_restored' : 'review_taken_down',
      values: {title: row.title, reason: reason ?? ''},
      link: `orders/${row.orderId}/reviews/${row.productId}`,
    });
  },
};

const product: Reportable = {
  async exhibit(db, id) {
    const row = await findProductOnSale(db, id);
    return (
      row && {
        title: row.title,
        text: row.description,
        pictures: row.images,
        storeName: row.storeName,
      }
    );
  },

  async moderate(context, tx, id, reason) {
    const storeId = await findStoreIdOf(tx, id);
    holdStores(tx, [storeId]);
    const changed = await setTakenDown(tx, id, reason);
    if (!changed) {
      return;
    }
    indexProducts(tx, [changed]);
    await notify(context, tx, found(await findStore(tx, storeId)).ownerId, {
      kind: reason === null ? 'product_restored' : 'product_taken_down',
      values: {title: changed.title, reason: reason ?? ''},
      link: `seller/products/edit/${id}`,
    });
  },
};

function writtenInGroup(kind: PostKind): Reportable {
  return {
    async exhibit(db, id) {
      const row = await findPost(db, null, id);
      if (!row || kindOf(row) !== kind) {
        return undefined;
      }
      const group = found(await findGroup(db, row.authorId, defaultLanguage, row.groupId));
      return {title: group.name, author: authorNameOf(row), text: row.body, pictures: []};
    },

    async moderate(context, tx, id, reason) {
      const changed = await setPostTakenDown(tx, id, reason !== null);
      if (changed) {
        await notify(context, tx, changed.authorId, {
          kind: reason === null ? 'post_restored' : 'post_taken_down',
          values: {title: openingOf(changed), reason: reason ?? ''},
          link: reason === null ? `posts/${changed.parentId ?? id}` : `groups/${changed.groupId}`,
        });
      }
    },
  };
}

export const contents: Record<ContentKind, Reportable> = {
  review,
  product,
  post: writtenInGroup('post'),
  reply: writtenInGroup('reply'),
};
