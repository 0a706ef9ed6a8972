/** Keeps the number before any extension or remark. A trunk prefix in brackets, as in "+49 (0)30", is not dialled. */
export function createDialUrl(phone: string): string {
  const [number = ''] = phone.match(/[+(]*\d[\d\s()./-]*/) ?? [];
  const dialledNumber = number.includes('+') ? number.replace('(0)', '') : number;
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that a "?" or "&" in it cannot add a header. */
export function createMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
