/** Sends a PUT request whose `path` is relative to the test festival. */
export async function putFestivalRoute(festival, path, body, role = 'admin') {
  const http = await festival.createHttpClient(role);
  return http.put(`/festivals/${festival.festivalId}${path}`, body);
}
