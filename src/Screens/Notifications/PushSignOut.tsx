const PushSignOut = (): null => null;

export default PushSignOut;
