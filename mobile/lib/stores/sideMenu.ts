import { create } from 'zustand';

export const useSideMenu = create(() => ({ open: false }));

export const openSideMenu = (): void => useSideMenu.setState({ open: true });
export const closeSideMenu = (): void => useSideMenu.setState({ open: false });
