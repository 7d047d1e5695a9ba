import { registerRootComponent } from 'expo';
import { GuestApp } from './components/GuestApp';
import { initializeGuestStore } from './stores/guestStore';

initializeGuestStore();
registerRootComponent(GuestApp);
