/** Whiskerhood's mark, a cat's head that is also a map pin, as paths in a box of 100 by 100. */
export const mark = {
  head: 'M14 7q0-5 4-2l19 14q13-3 26 0L82 5q4-3 4 2v39c0 23-20 37-33 50q-3 3-6 0C34 83 14 69 14 46Z',
  face: 'M35 38a5 6 0 1 0 .01 0ZM65 38a5 6 0 1 0 .01 0ZM45 57h10q2 0 1 2l-5 6q-1 1-2 0l-5-6q-1-2 1-2Z',
}
