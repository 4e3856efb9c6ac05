export type Paged<Item> = { items: Item[]; nextCursor: string | null };
