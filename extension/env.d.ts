interface ImportMetaEnv {
  readonly WXT_API_URL: string;
}
