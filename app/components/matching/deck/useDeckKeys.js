/** On a phone a keyboard reaches the deck through its buttons; browsers also get the arrow keys. */
export default function useDeckKeys() {}
