import { Image, type ImageErrorEventData, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';

import { useAppServices } from '@/infrastructure/app-services';
import { selectIsConnected } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

interface AuthorizedImageProps extends Omit<ImageProps, 'source'> {
  /** An API path whose content never changes. */
  path: string;
}

/** An image from the API. The phone caches it by path, so it shows offline too. */
export function AuthorizedImage({ path, alt = '', onError, ...imageProps }: AuthorizedImageProps) {
  const { apiUrl, tokens } = useAppServices();
  const isConnected = useAppSelector(selectIsConnected);
  const [headers, setHeaders] = useState(() => tokens.getHeaders());
  const [failedPath, setFailedPath] = useState<string>();
  const source = useMemo(() => ({ uri: `${apiUrl}${path}`, headers, cacheKey: path }), [apiUrl, path, headers]);

  async function handleError(event: ImageErrorEventData) {
    const freshHeaders = await tokens.getFreshHeaders();
    if (freshHeaders.Authorization !== headers.Authorization) return setHeaders(freshHeaders);
    setFailedPath(path);
    onError?.(event);
  }

  // A changed key loads a failed image again after a reconnect.
  const key = failedPath === path && !isConnected ? 'failed' : 'loading';
  return (
    <Image
      key={key}
      source={source}
      recyclingKey={path}
      accessibilityLabel={alt}
      transition={150}
      onError={handleError}
      {...imageProps}
    />
  );
}
