import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { BackgroundTask } from './BackgroundTask';
import { Calendar } from './Calendar';
import { Files } from './Files';
import FileView from './FileView';
import HtmlView from './HtmlView';
import { Lifecycle } from './Lifecycle';
import { Localization } from './Localization';
import { createNetwork } from './Network';
import { Photos } from './Photos';
import { createPushService } from './PushService';
import { SecureStore } from './SecureStore';
import { createSystem } from './System';

export function createDevice() {
  return {
    FileView: Platform.OS === 'ios' ? FileView : null,
    HtmlView,
    backgroundTask: BackgroundTask,
    calendar: Calendar,
    files: Files,
    keyValueStore: AsyncStorage,
    lifecycle: Lifecycle,
    localization: Localization,
    network: createNetwork(),
    photos: Photos,
    push: createPushService(),
    secureStore: SecureStore,
    system: createSystem(),
  };
}
