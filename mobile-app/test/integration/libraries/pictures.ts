export function pictureLibraries(phone) {
  const files = new Map();
  let mayAddPhotos = phone.os === 'android' && phone.apiLevel >= 30;

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`${uri} is not the URI of a file`);
    return files.get(uri);
  }

  return {
    'react-native-view-shot': {
      // iOS takes points and answers with a bare path. Android takes pixels and answers with a URI.
      async captureRef(_view, { width, height }) {
        const path = `/tmp/capture-${files.size}.png`;
        const scale = phone.os === 'ios' ? phone.pixelRatio : 1;
        files.set(`file://${path}`, { width: width * scale, height: height * scale });
        return phone.os === 'ios' ? path : `file://${path}`;
      },
    },
    'expo-media-library': {
      async requestPermissionsAsync(isWriteOnly) {
        mayAddPhotos = phone.prompt(isWriteOnly ? 'addPhotos' : 'readPhotos') === 'allow';
        return { granted: mayAddPhotos };
      },
      Asset: {
        async create(uri) {
          if (!mayAddPhotos) throw new Error('Missing permission');
          phone.photos.push(readFile(uri));
        },
      },
    },
    'expo-sharing': {
      async shareAsync(uri) {
        phone.shared.push(readFile(uri));
      },
    },
  };
}
