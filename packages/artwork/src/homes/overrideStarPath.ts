/** A five-pointed star with rounded tips in a 12 x 12 box. */
export const OVERRIDE_STAR_PATH =
  "M5.4 .9Q6-.1 6.6 .9L7.9 3.6L10.9 4.1Q12.1 4.4 11.3 5.3L9.1 7.4L9.6 10.4Q9.7 11.6 8.6 11.2L6 9.7L3.4 11.2Q2.3 11.6 2.4 10.4L2.9 7.4L.7 5.3Q-.1 4.4 1.1 4.1L4.1 3.6Z";
