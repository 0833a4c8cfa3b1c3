/** The data of an infinite query, without the pages after its first. */
export const keepFirstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});
