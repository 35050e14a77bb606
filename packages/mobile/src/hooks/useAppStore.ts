import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState } from '../store/createAppStore';

export const useAppStore = useStore<RootState>;
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
