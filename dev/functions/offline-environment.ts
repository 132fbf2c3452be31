// The Firebase CLI loads the Functions entry with a bare environment, and Google's auth library would probe the network.
process.env.METADATA_SERVER_DETECTION = 'none';
