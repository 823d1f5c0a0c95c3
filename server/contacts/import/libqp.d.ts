declare module 'libqp' {
  const libqp: { decode(quotedPrintable: string): Buffer };
  export default libqp;
}
