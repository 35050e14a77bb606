import type { Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { PortalDispatch, PortalState } from '../store/rootReducer';

export const usePortalDispatch = useDispatch.withTypes<PortalDispatch>();
export const usePortalSelector = useSelector.withTypes<PortalState>();
export const usePortalStore = useStore.withTypes<Store<PortalState>>();
