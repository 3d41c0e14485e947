export const SearchPane = () => null;
