import { getStateFromPath, type NavigationContainerRef, StackActions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppServices } from '@/infrastructure/app-services';

import type { RouteParams } from './route-params';
import { SIGNED_IN_ROUTES } from './signed-in-routes';

const LINK_CONFIG = {
  screens: Object.fromEntries(SIGNED_IN_ROUTES.flatMap(({ name, path }) => (path ? [[name, path]] : []))),
};

function getDeepLinkPath(url: string): string {
  const { scheme, hostname, path } = Linking.parse(url);
  // In "handsel://documents/42", the first segment parses as the host.
  return (scheme === 'handsel' ? [hostname, path] : [path]).filter(Boolean).join('/');
}

/** Opens links and tapped notifications. One that arrives before sign-in opens after it. */
export function useDeepLinks(navigation: NavigationContainerRef<RouteParams>, canNavigate: boolean): void {
  const { notifications } = useAppServices().device;
  const pendingPathRef = useRef('');

  const openPath = useEffectEvent((path: string) => {
    if (!path) return;
    pendingPathRef.current = canNavigate ? '' : path;
    const route = canNavigate ? getStateFromPath(path, LINK_CONFIG)?.routes[0] : undefined;
    if (!route) return;

    const currentRoute = navigation.getCurrentRoute();
    const isAlreadyOpen = currentRoute?.name === route.name && shallowEqual(currentRoute.params, route.params);
    if (!isAlreadyOpen) navigation.dispatch(StackActions.push(route.name, route.params));
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && openPath(getDeepLinkPath(url)));
    const subscription = Linking.addEventListener('url', ({ url }) => openPath(getDeepLinkPath(url)));
    return () => subscription.remove();
  }, []);

  useEffect(() => notifications.subscribeToTaps((path) => openPath(path)), [notifications]);

  useEffect(() => openPath(pendingPathRef.current), [canNavigate]);
}
