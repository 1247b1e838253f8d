import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {Device} from '../device';

export const shareFile: Device['shareFile'] = async ({name, type, text}) => {
  // The cache is the one folder that react-native-share opens to other Android apps.
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  file.write(text);
  await Share.open({
    url: file.uri,
    type,
    // Android's calendars open a file, but take none that is sent to them.
    showAppsToView: true,
    failOnCancel: false,
  });
};
