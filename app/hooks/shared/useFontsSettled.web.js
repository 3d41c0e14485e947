/** The page, public/index.html, fetches the fonts beside the script, and text does not wait for them. */
export const useFontsSettled = () => true;
