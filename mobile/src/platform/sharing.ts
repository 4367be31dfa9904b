import { Share } from 'react-native';

export interface Sharing {
  shareText: (message: string) => Promise<unknown>;
}

export const deviceSharing: Sharing = {
  shareText: (message) => Share.share({ message }),
};
