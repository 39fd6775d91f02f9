import type { englishTexts } from './texts-en.ts';

/** Model-translated. */
export const spanishTexts: typeof englishTexts = {
  languageName: 'Español',
  contactTitle: 'Contacto',
  noAddress: 'Pregunta a quien administra este servidor o a quien te invitó.',
  reportSubject: 'Denuncia en Village Planner',
  referenceIntro: 'Incluye esta referencia y cuéntanos qué viste:',
  pages: {
    privacy: {
      title: 'Política de privacidad',
      body: `
<p>Village Planner no tiene publicidad, cookies ni rastreo, y no vende datos. Funciona sin cuenta.</p>
<h2>En tu dispositivo</h2>
<p>Tus mundos, favoritos y ajustes se guardan en tu dispositivo. Un mundo solo llega a nuestro servidor cuando lo compartes.</p>
<h2>Si inicias sesión</h2>
<ul>
  <li><b>Tu cuenta:</b> un identificador, el nombre que elijas y un token cifrado de Apple, hasta que elimines la cuenta. No pedimos a Apple tu correo electrónico.</li>
  <li><b>Los mundos compartidos:</b> todo lo que contienen, como listas, notas, cantidades, miembros y quién hizo qué. Otros jugadores solo ven un mundo si son miembros. Se borra 30 días después de que su propietario lo elimine.</li>
  <li><b>Tu dirección de red</b>, durante menos de dos horas, para limitar los intentos de iniciar sesión y de usar códigos de invitación.</li>
</ul>
<p>Solo los usamos para sincronizar tus mundos entre dispositivos y para revisar denuncias.</p>
<h2>Si permites los informes de fallos</h2>
<p>La app del teléfono te pregunta antes. Si aceptas, envía a <a href="https://embrace.io">Embrace</a>, que los trata por encargo nuestro, errores, tiempos, cuándo se usó la app, el modelo del dispositivo y un identificador aleatorio de la instalación. Embrace también conoce tu región aproximada. No adjuntamos cuentas, nombres, notas ni listas. Puedes desactivar los informes en Ajustes. La app web no envía ninguno.</p>
<h2>Tus opciones</h2>
<p>En Ajustes puedes cambiar tu nombre, guardar tus mundos en un archivo y eliminar tu cuenta. Escríbenos para cualquier otra cuestión sobre tus datos.</p>`,
    },
    terms: {
      title: 'Condiciones de uso',
      body: `
<p>Village Planner es una app no oficial para Minecraft: Java Edition. No está aprobada por Mojang ni Microsoft, ni asociada con ellos.</p>
<h2>En un mundo compartido</h2>
<ul>
  <li>Los demás miembros ven tu nombre y lo que escribes. No se tolera el contenido de odio, sexual, amenazante o ilegal, ni el acoso.</li>
  <li>Puedes denunciar a un miembro o un mundo bajo su lista de miembros, y salir cuando quieras. Su propietario puede quitar a cualquier miembro.</li>
  <li>Podemos eliminar el contenido, los mundos y las cuentas que incumplan estas condiciones.</li>
</ul>
<h2>El servicio</h2>
<p>Lo que escribes sigue siendo tuyo. Nos permites guardarlo y mostrarlo a los miembros del mundo. El servicio se ofrece sin garantía, así que guarda una copia de seguridad de lo que te importe.</p>`,
    },
    'delete-account': {
      title: 'Eliminar tu cuenta',
      body: `
<ol>
  <li>Abre Village Planner en tu teléfono o en un navegador. No hace falta instalarla.</li>
  <li>Ve a <b>Ajustes</b> e inicia sesión con Apple.</li>
  <li>Elige <b>Eliminar cuenta</b> y confirma.</li>
</ol>
<p>Si no puedes iniciar sesión, escríbenos.</p>
<h2>Qué se borra al momento</h2>
<p>Tu cuenta, tu nombre, el vínculo con tu cuenta de Apple y los mundos compartidos que no tienen más miembros.</p>
<h2>Qué se conserva</h2>
<p>Los mundos con otros miembros se quedan con ellos, junto con lo que añadiste, sin tu nombre. Los mundos de tus dispositivos se conservan hasta que los elimines.</p>`,
    },
    support: {
      title: 'Ayuda y denuncias',
      body: `
<p>Escríbenos si tienes un problema con la app, o para denunciar a un miembro o un mundo.</p>
<p>No tienes que esperar nuestra respuesta: puedes salir de un mundo cuando quieras, y su propietario puede quitar a cualquier miembro.</p>`,
    },
  },
};
