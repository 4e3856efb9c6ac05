import type { Post, Reaction } from './posts';

export const COUNT_OF = { thank_you: 'thankCount', me_too: 'metooCount' } as const;

/** The post as it will be once the member's reaction is on, or off. Safe to apply twice. */
export function withReaction(post: Post, kind: Reaction, on: boolean): Post {
  if (post.myReactions.includes(kind) === on) return post;
  return {
    ...post,
    [COUNT_OF[kind]]: post[COUNT_OF[kind]] + (on ? 1 : -1),
    myReactions: on ? [...post.myReactions, kind] : post.myReactions.filter((own) => own !== kind),
  };
}
