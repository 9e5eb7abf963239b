import {Linking} from 'react-native';
import type {Links} from '../ports/links';

// The launch link stays readable for the life of the process, and a sign-in link works only once.
let launchLinkDelivered = false;

export const links: Links = {
  open: url => Linking.openURL(url),
  onReceive(listener) {
    let listening = true;
    void Linking.getInitialURL().then(url => {
      if (!url || !listening || launchLinkDelivered) return;
      launchLinkDelivered = true;
      listener(url);
    });
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => {
      listening = false;
      subscription.remove();
    };
  },
};
