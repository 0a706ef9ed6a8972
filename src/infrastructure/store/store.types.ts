import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '@/store';

import type { AppServices } from '../app-services';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;
