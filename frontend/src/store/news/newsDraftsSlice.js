// The pictures of the news items being written, by draft name; their text is in the drafts slice.
// A draft is `{ id, pictures }`, where `id` is the item's from before its first publishing.
// That of a published item adds the item's `updatedAt`, `imageUrls`, `captions` and `coverFocus` as
// they were when the draft began, or `isOrphan` once the item has been deleted.
// A picture is `{ key, kept?, needsPreparing?, media?, caption?, focus? }`: the copy on this device,
// whether that has yet to be compressed, the upload once it is made, and its crop as the cover.
import { createSlice } from '@reduxjs/toolkit';

import { isSame } from '../../../../common/edits';
import { createRandomId } from '../../services/device/randomId';
import { accountOpened } from '../account/accountActions';

/** `key` is the id of the item being edited, or what `createDraftKey` gave. */
export const getDraftName = (key) => `news:${key}`;

export const createDraftKey = () => `new-${createRandomId()}`;

// When a device kept only one new draft, its key was "new".
export const isNewDraftKey = (key) => /^new(-|$)/.test(key);

export const getDraftKey = (name) => /^news:(.+)/.exec(name)?.[1];

/** The id of the item that the draft of this name edits, if it is one of those. */
export const getEditedId = (name) => !isNewDraftKey(getDraftKey(name)) && getDraftKey(name);

const findPicture = (state, key) =>
    Object.values(state.drafts)
        .flatMap(({ pictures }) => pictures)
        .find((picture) => picture.key === key);

// A picture that is still being copied has nothing yet that could be stored.
export const isStorable = ({ kept, media }) => Boolean(kept || media);

// Those that came with the item, unlike those added on this device.
const isPublished = ({ kept, media }) => Boolean(media && !kept);

// A draft that lacks `imageUrls` can only tell whether the item has changed at all.
const getFirstUrls = (draft, item) =>
    draft.imageUrls ?? (draft.updatedAt === item.updatedAt ? item.imageUrls : ['unknown']);

/** The fields of an item that has these pictures. One that is not uploaded stands as its key. */
export const toPictureFields = (pictures) => ({
    imageUrls: pictures.map(({ key, media }) => media?.url ?? key),
    captions: pictures.map(({ caption = '' }) => caption.trim()),
    coverFocus: pictures[0]?.focus ?? null,
});

export const getPictureFields = (item) => toPictureFields(toDraftPictures(item));

const getFirstFields = (draft, item) => {
    const imageUrls = getFirstUrls(draft, item);
    const { captions = imageUrls.map(() => ''), coverFocus = null } = draft;
    return { imageUrls, captions, coverFocus };
};

// A caption or a crop that this draft has left alone follows the item's.
const followDetails = (picture, first, theirs) => {
    const at = first.imageUrls.indexOf(picture.key);
    const other = theirs.find(({ key }) => key === picture.key);
    if (at < 0 || !other) return;
    if ((picture.caption ?? '') === first.captions[at]) picture.caption = other.caption;
    if (isSame(picture.focus ?? null, at === 0 ? first.coverFocus : null)) {
        picture.focus = other.focus;
    }
};

/** What a draft does to its item's pictures, as an edit. It is empty if they are as they began. */
export const toPictureEdit = (draft, item) => {
    if (!draft) return {};
    const fields = toPictureFields(draft.pictures);
    const expected = getFirstFields(draft, item);
    return isSame(fields, expected) ? {} : { ...fields, expected };
};

export const newsDraftsSlice = createSlice({
    name: 'newsDrafts',
    initialState: { drafts: {} },
    reducers: {
        newsDraftStarted: (state, { payload: { name, ...draft } }) => {
            state.drafts[name] ??= draft;
        },
        newsDraftsReplaced: (state, { payload }) => {
            const own = state.drafts;
            state.drafts = {};
            for (const [name, draft] of Object.entries(payload ?? {})) {
                const copying = own[name]?.pictures.filter((each) => !isStorable(each)) ?? [];
                state.drafts[name] = { ...draft, pictures: [...draft.pictures, ...copying] };
            }
        },
        newsDraftDropped: (state, { payload: name }) => {
            delete state.drafts[name];
        },
        // The item's own pictures were deleted with it.
        newsDraftOrphaned: ({ drafts }, { payload: id }) => {
            const name = getDraftName(id);
            const pictures = drafts[name]?.pictures.filter((each) => !isPublished(each)) ?? [];
            drafts[name] = { id, pictures, isOrphan: true };
        },
        // Takes over what another editor added and removed, and keeps this draft's order.
        picturesMerged: ({ drafts }, { payload: item }) => {
            const draft = drafts[getDraftName(item.id)];
            const [first, theirs] = [getFirstFields(draft, item), toDraftPictures(item)];
            draft.pictures.forEach((picture) => followDetails(picture, first, theirs));
            const known = [...first.imageUrls, ...draft.pictures.map(({ media }) => media?.url)];
            draft.pictures = [
                ...draft.pictures.filter(
                    (each) => !isPublished(each) || item.imageUrls.includes(each.key)
                ),
                ...theirs.filter(({ key }) => !known.includes(key)),
            ];
            Object.assign(draft, { updatedAt: item.updatedAt, ...getPictureFields(item) });
        },
        picturesAdded: (state, { payload: { name, keys } }) => {
            state.drafts[name].pictures.push(...keys.map((key) => ({ key })));
        },
        pictureChanged: (state, { payload: { key, ...change } }) => {
            const picture = findPicture(state, key);
            if (picture) Object.assign(picture, change);
        },
        pictureMoved: (state, { payload: { name, from, to } }) => {
            const { pictures } = state.drafts[name];
            pictures.splice(to, 0, ...pictures.splice(from, 1));
        },
        pictureRemoved: (state, { payload: key }) => {
            for (const draft of Object.values(state.drafts)) {
                draft.pictures = draft.pictures.filter((picture) => picture.key !== key);
            }
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => {
            state.drafts = payload.stored.newsDrafts ?? {};
        }),
    selectors: {
        selectNewsDrafts: (state) => state.drafts,
        selectNewsDraft: (state, name) => state.drafts[name],
        selectOrphanIds: (state) =>
            Object.values(state.drafts)
                .filter(({ isOrphan }) => isOrphan)
                .map(({ id }) => id),
        selectDraftPicture: findPicture,
    },
});

export const toStoredDrafts = (drafts) =>
    Object.fromEntries(
        Object.entries(drafts).map(([name, draft]) => [
            name,
            { ...draft, pictures: draft.pictures.filter(isStorable) },
        ])
    );

export const toDraftPictures = (item) =>
    item?.images.map((media, at) => ({
        key: media.url,
        media,
        caption: item.captions?.[at] ?? '',
        focus: (at === 0 && item.coverFocus) || null,
    })) ?? [];

export const {
    newsDraftStarted,
    newsDraftsReplaced,
    newsDraftDropped,
    newsDraftOrphaned,
    picturesMerged,
    picturesAdded,
    pictureChanged,
    pictureMoved,
    pictureRemoved,
} = newsDraftsSlice.actions;

export const { selectNewsDrafts, selectNewsDraft, selectOrphanIds, selectDraftPicture } =
    newsDraftsSlice.selectors;
