export const SideMenu = ({ children }) => children;
