import LinkProtectionScreen from './LinkProtectionScreen';

export const linkScreens = { LinkProtection: LinkProtectionScreen };
