import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Returns an unused path in the cache directory that ends with `suffix`. */
export function createCachePath(suffix) {
  const randomText = Math.random().toString(36).slice(2);
  return `${CachesDirectoryPath}/${Date.now()}-${randomText}-${suffix}`;
}
