/** A1, 8 sentences: Sora, Sora, Ben, Sora, Ben, Sora, Ben, Sora. */
export const DOG_DIALOGUE = { id: 'd-0001', title: "The dog's name comes first" };

/** A1, 3 sentences: Joon, Cashier, Joon. */
export const TEA_DIALOGUE = { id: 'd-0002', title: 'One tea to go' };
