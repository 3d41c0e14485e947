export const SearchDock = () => null;
