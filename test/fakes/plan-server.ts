export class FakePlanServer {
  fetch = async () => new Response(null, { status: 500 });
}
