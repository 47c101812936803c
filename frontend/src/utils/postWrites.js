function changeReview(pages, id, change) {
  const changed = (review) => (review?.id === id ? change(review) : review);
  return pages.map((page) => ({
    ...page,
    items: page.items.map(changed).filter(Boolean),
    mine: changed(page.mine),
  }));
}

/** An edit keeps the date and whatever else it does not name, such as a reply or being hidden. */
const rewritten = (old, post) =>
  old?.id === post.id ? { ...old, ...post, createdAt: old.createdAt } : post;

function without(pages, isGone) {
  const gone = pages.flatMap(({ items }) => items).filter(isGone);
  return pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => !gone.includes(item)),
    total: page.total && page.total - gone.length,
  }));
}

const isListed = (pages, { id }) => pages.some(({ items }) => items.some((item) => item.id === id));

/** Leaves out the posts and replies of people whose block the server may not have heard of yet. */
export function withoutAuthors(pages, userIds) {
  const isTheirs = (post) => userIds.includes(post?.userId);
  const cleared = (post) => (isTheirs(post.reply) ? { ...post, reply: null } : post);
  return without(pages, isTheirs).map((page) => ({
    ...page,
    items: page.items.map(cleared),
    mine: page.mine && cleared(page.mine),
  }));
}

/**
 * What each kind of outbox row does to the pages of a campsite's reviews or photos. The post is the
 * row's own while it waits, and the server's once it is sent.
 */
export const POST_WRITES = {
  reviews: {
    saveReview(pages, review) {
      const [first, ...rest] = changeReview(pages, review.id, (old) => rewritten(old, review));
      return [{ ...first, mine: rewritten(first.mine, review) }, ...rest];
    },

    deleteReview: (pages, { id }) => changeReview(pages, id, () => null),

    saveReply: (pages, reply) =>
      changeReview(pages, reply.reviewId, (old) => ({
        ...old,
        reply: rewritten(old.reply, reply),
      })),

    deleteReply: (pages, { reviewId }) =>
      changeReview(pages, reviewId, (old) => ({ ...old, reply: null })),
  },

  photos: {
    addPhoto(pages, photo) {
      if (isListed(pages, photo)) return pages;
      const [first, ...rest] = pages;
      return [{ ...first, items: [photo, ...first.items], total: first.total + 1 }, ...rest];
    },

    deletePhoto: (pages, photo) => without(pages, ({ id }) => id === photo.id),
  },
};
