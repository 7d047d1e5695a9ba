import { createHash, generateKeyPairSync } from 'node:crypto';
import fastify from 'fastify';

const WRAPPED_KEY = generateKeyPairSync('ec', { namedCurve: 'P-384' }).publicKey.export({
  format: 'der',
  type: 'spki',
});
export const RAW_PUBLIC_KEY = WRAPPED_KEY.subarray(-97);

/** A fiskaltrust SCU on loopback, built from its documented interface. Like the real one, it does not deduplicate. */
export class LoopbackScu {
  clientIds = [];
  maxClientCount = 100;
  /** Each is `{ number, clientId, processData }`. `processData` is undefined while the transaction is open. */
  transactions = [];
  /** By method, for its next call: `hang` ignores the request, `loseResponse` processes it and disconnects. */
  faults = {};
  app = fastify({ forceCloseConnections: true });

  async start() {
    const handlers = {
      TseInfo: () => this.getInfo(),
      RegisterClientId: ({ ClientId }) => this.registerClient(ClientId),
      UnregisterClientId: ({ ClientId }) => this.unregisterClient(ClientId),
      StartTransaction: (body) => this.startTransaction(body),
      FinishTransaction: (body) => this.finishTransaction(body),
    };
    for (const [name, handleBody] of Object.entries(handlers)) {
      const handler = (request, reply) => {
        const fault = this.faults[name];
        delete this.faults[name];
        if (fault === 'hang') return;
        const response = handleBody(request.body);
        if (fault === 'loseResponse') request.socket.destroy();
        else reply.send(response);
      };
      this.app.route({ method: name === 'TseInfo' ? 'GET' : 'POST', url: `/scu/v1/${name}`, handler });
    }
    this.url = `${await this.app.listen({ host: '127.0.0.1', port: 0 })}/scu`;
  }

  getInfo() {
    return {
      CurrentState: 1,
      SerialNumberOctet: createHash('sha256').update(RAW_PUBLIC_KEY).digest('hex'),
      PublicKeyBase64: WRAPPED_KEY.toString('base64'),
      CertificatesBase64: ['Y2VydGlmaWNhdGU='],
      SignatureAlgorithm: 'ecdsa-plain-SHA384',
      LogTimeFormat: 'unixTime',
      CurrentClientIds: this.clientIds,
      MaxNumberOfClients: this.maxClientCount,
      CurrentStartedTransactionNumbers: this.transactions
        .filter(({ processData }) => !processData)
        .map(({ number }) => number),
    };
  }

  registerClient(clientId) {
    if (this.clientIds.length >= this.maxClientCount) throw new Error('maxClientCount is reached');
    this.clientIds.push(clientId);
    return { ClientIds: this.clientIds };
  }

  unregisterClient(clientId) {
    this.clientIds = this.clientIds.filter((id) => id !== clientId);
    return { ClientIds: this.clientIds };
  }

  startTransaction({ ClientId }) {
    if (!this.clientIds.includes(ClientId)) throw new Error(`ClientId ${ClientId} is not registered`);
    const number = this.transactions.length + 1;
    this.transactions.push({ number, clientId: ClientId });
    return { TransactionNumber: number };
  }

  finishTransaction({ TransactionNumber, ProcessDataBase64 }) {
    const transaction = this.transactions[TransactionNumber - 1];
    if (transaction.processData) throw new Error(`TransactionNumber ${TransactionNumber} is not open`);
    transaction.processData = Buffer.from(ProcessDataBase64, 'base64').toString();
    return {
      StartTransactionTimeStamp: '2027-07-10T17:42:01',
      TimeStamp: '2027-07-10T19:42:02.1234567+02:00',
      SignatureData: { SignatureBase64: 'c2lnbmF0dXJl', SignatureCounter: 2 * TransactionNumber },
    };
  }
}
