<table>
  <tr><th scope="row">Erased</th><td>Your profile, e-mail addresses, phone numbers, devices, settings, exports, offers, clients, deals, tasks and draft documents, with their files.</td></tr>
  <tr><th scope="row">Messages</th><td>They stay, shown as from “Deleted user”, unless you choose to erase their text and files too. Direct chats become read-only, and you leave your groups.</td></tr>
  <tr><th scope="row">Cancelled</th><td>Pending and accepted orders, and pending documents that you own or have yet to sign. We tell the other people.</td></tr>
  <tr><th scope="row">Kept as evidence</th><td>Documents that were sent for signing and their audit trails, with the name, address, device and IP address that you used.</td></tr>
  <tr><th scope="row">Kept for others</th><td>Their record of your orders, their own client cards about you, messages of yours that they forwarded, and any open report about you until it is closed.</td></tr>
</table>
