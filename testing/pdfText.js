/** The options of `historyDocument` that only a printer cares about. */
export const PLAIN_PAGE = { sizeColors: Array(5).fill('gray'), marginPoints: 36 };

/** The words on each page of a history's HTML. */
export const pageTexts = (html) =>
  html
    .split('<section>')
    .slice(1)
    .map((page) =>
      page
        .replace(/<[^>]*>/g, ' ')
        .replaceAll('&#39;', "'")
        .replaceAll('&lt;', '<')
        .replaceAll('&gt;', '>')
        .replace(/\s+/g, ' '),
    );
