import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface Exchange {
  request: InternalAxiosRequestConfig;
  answer(data: unknown, options?: { status?: number; headers?: object; serverTime?: number }): void;
  drop(): void;
}

/** A line on which the test decides when, and whether, each request is answered. */
export class Line {
  private readonly waiting: Exchange[] = [];
  private wake = () => {};
  isDown = false;
  readonly urls: string[] = [];

  readonly adapter = (request: InternalAxiosRequestConfig) =>
    new Promise<AxiosResponse>((resolve, reject) => {
      const drop = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));
      this.urls.push(request.url!);
      if (this.isDown) return drop();
      this.waiting.push({
        request,
        drop,
        answer: (data, { status = 200, headers, serverTime = Date.now() } = {}) =>
          resolve({
            data,
            status,
            statusText: '',
            config: request,
            headers: { 'server-time': String(serverTime), ...headers },
          }),
      });
      this.wake();
    });

  /** The oldest request for that path that the test has not yet taken. */
  async next(url: string): Promise<Exchange> {
    for (;;) {
      const index = this.waiting.findIndex(({ request }) => request.url === url);
      if (index >= 0) return this.waiting.splice(index, 1)[0]!;
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
  }
}
