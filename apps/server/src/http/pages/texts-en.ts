/** Each `body` is HTML. docs/players/privacy.md states the same facts: change both together. */
export const englishTexts = {
  languageName: 'English',
  contactTitle: 'Contact',
  noAddress: 'Ask whoever runs this server, or the player who invited you.',
  reportSubject: 'Village Planner report',
  referenceIntro: 'Include this reference, and say what you saw:',
  pages: {
    privacy: {
      title: 'Privacy policy',
      body: `
<p>Village Planner has no advertising, cookies or tracking, and sells no data. It works without an account.</p>
<h2>On your device</h2>
<p>Your worlds, favorites and settings are kept on your device. A world reaches our server only when you share it.</p>
<h2>If you sign in</h2>
<ul>
  <li><b>Your account:</b> an id, the name that you choose and an encrypted token from Apple, until you delete the account. We do not ask Apple for your email address.</li>
  <li><b>Shared worlds:</b> everything in them, such as lists, notes, amounts, members and who did what. Other players see a world only if they are its members. It is erased 30 days after its owner deletes it.</li>
  <li><b>Your network address</b>, for under two hours, to limit attempts at signing in and at invite codes.</li>
</ul>
<p>We use these only to keep your worlds in step between devices, and to look into reports.</p>
<h2>If you allow crash reports</h2>
<p>The phone app asks first. If you agree, it sends <a href="https://embrace.io">Embrace</a>, which processes them for us, errors, timings, when the app was in use, the device model and a random installation id. Embrace also learns your approximate region. We attach no account, name, note or list. You can turn reports off in Settings. The web app sends none.</p>
<h2>Your choices</h2>
<p>In Settings you can change your name, save your worlds to a file and delete your account. Write to us for anything else about your data.</p>`,
    },
    terms: {
      title: 'Terms of use',
      body: `
<p>Village Planner is an unofficial companion for Minecraft: Java Edition. It is not approved by or associated with Mojang or Microsoft.</p>
<h2>In a shared world</h2>
<ul>
  <li>Other members see your name and what you write. Hateful, sexual, threatening or illegal content is not tolerated, and neither is harassment.</li>
  <li>You can report a member or a world under its list of members, and leave at any time. Its owner can remove any member.</li>
  <li>We may remove content, worlds and accounts that break these terms.</li>
</ul>
<h2>The service</h2>
<p>What you write stays yours. You allow us to store it and show it to the world’s members. The service comes without a warranty, so keep a backup of what matters to you.</p>`,
    },
    'delete-account': {
      title: 'Delete your account',
      body: `
<ol>
  <li>Open Village Planner on your phone or in a browser. You do not need to install it.</li>
  <li>Go to <b>Settings</b> and sign in with Apple.</li>
  <li>Choose <b>Delete account</b> and confirm.</li>
</ol>
<p>If you cannot sign in, write to us.</p>
<h2>What is erased at once</h2>
<p>Your account, your name, the link to your Apple account, and the shared worlds that have no other member.</p>
<h2>What stays</h2>
<p>Worlds with other members stay with them, along with what you added, without your name. Worlds on your own devices stay until you delete them.</p>`,
    },
    support: {
      title: 'Help and reports',
      body: `
<p>Write to us about a problem with the app, or to report a member or a world.</p>
<p>You do not have to wait for our answer: you can leave a world at any time, and its owner can remove any member.</p>`,
    },
  },
};
