/** The part of the zipcodes package that the basemap reads. It ships no types. */
declare module 'zipcodes' {
  const zipcodes: {
    codes: Record<string, { city: string; state: string; latitude: number; longitude: number }>;
  };
  export default zipcodes;
}
