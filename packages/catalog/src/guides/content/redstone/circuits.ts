import {
  addPart,
  addParts,
  clearScene,
  removeParts,
  showClick,
  showFlow,
  showMistake,
  showWrench,
} from '../../scene/commands.ts';
import type { Guide } from '../../types.ts';

export const CIRCUIT_GUIDES: readonly Guide[] = [
  {
    id: 'analog-lever',
    title: { en: 'Set and show a signal strength', es: 'Ajusta y muestra una señal' },
    thumbnail: 'nixieTube',
    itemIds: ['create:analog_lever', 'create:nixie_tube'],
    scenes: ['analog_lever', 'nixie_tube'],
    steps: [
      {
        en: 'Place an Analog Lever at the start of a wire. Every right-click pushes the signal one notch higher.',
        es: 'Coloca una palanca analógica al principio de un cable. Cada clic derecho sube la señal un punto.',
        picture: [
          addPart('analogLever', [0, 0, 0]),
          addPart('wireOn', [1, 0, 0], 'east'),
          showClick([0.1, 0.3, 0], 'Stronger', 'Más fuerte'),
        ],
      },
      {
        en: 'Unlike a normal lever, a second right-click won’t turn it off. Crouch and click to step it back down.',
        es: 'A diferencia de una palanca normal, otro clic derecho no la apaga. Agáchate y haz clic para ir bajándola.',
        picture: [
          addPart('lampOn', [2, 0, 0]),
          showMistake([2, 0.5, 0], 'Still on', 'Sigue encendida'),
          showClick([0, -0.3, 0.3], 'Sneak: weaker', 'Agachado: más débil'),
        ],
      },
      {
        en: 'End the wire at a Nixie Tube to read the strength as a number.',
        es: 'Termina el cable en un tubo Nixie para leer la intensidad como un número.',
        picture: [
          addPart('nixieTube', [2, 0, 0]),
          showFlow('signal', [0.6, -0.1, 0], [1.3, -0.1, 0]),
        ],
      },
      {
        en: 'A row of tubes also makes a glowing sign. Write on a Clipboard and right-click the tubes with it, then pick a color with dye.',
        es: 'Una fila de tubos también sirve de letrero luminoso. Escribe en un portapapeles, haz clic derecho con él en los tubos y elige el color con un tinte.',
        picture: [
          clearScene(),
          addParts('letterNixieTube', [0, 0, 0], [1, 0, 0]),
          showClick([0.3, 0.4, 0], 'Clipboard', 'Portapapeles', 'create:clipboard'),
          showClick([1.2, -0.4, 0.25], 'Dye', 'Tinte'),
        ],
      },
    ],
  },
  {
    id: 'latches',
    title: { en: 'Make a button stay on', es: 'Haz que un botón se quede encendido' },
    thumbnail: 'latchOn',
    itemIds: ['create:powered_latch', 'create:powered_toggle_latch'],
    scenes: ['powered_latch', 'powered_toggle_latch'],
    steps: [
      {
        en: 'Wire a button into the rear of a Powered Latch. One press lights the lamp, and it stays lit.',
        es: 'Conecta un botón a la parte trasera de una palanca motorizada. Una pulsación enciende la lámpara, y así se queda.',
        picture: [
          addPart('button', [0, 0, 0]),
          addPart('wire', [1, 0, 0], 'east'),
          addPart('latchOn', [2, 0, 0], 'east'),
          addPart('wireOn', [3, 0, 0], 'east'),
          addPart('lampOn', [4, 0, 0]),
          showFlow('signal', [0.3, 0, 0], [1.5, 0, 0]),
        ],
      },
      {
        en: 'Pressing that button again changes nothing: the rear input can only turn the latch on.',
        es: 'Volver a pulsar ese botón no cambia nada: la entrada trasera solo sabe encender.',
        picture: [showMistake([0, -0.3, 0], 'Won’t turn it off', 'No la apaga')],
      },
      {
        en: 'Run a second button into its side as the reset. You can also flip the handle yourself.',
        es: 'Lleva un segundo botón a su lateral para reiniciarla. También puedes mover el mango tú mismo.',
        picture: [
          addPart('button', [2, 0, 2]),
          addPart('wireOn', [2, 0, 1]),
          addPart('latch', [2, 0, 0], 'east'),
          addPart('wire', [3, 0, 0], 'east'),
          addPart('lamp', [4, 0, 0]),
          showClick([2, -0.3, 2], 'Reset', 'Reiniciar'),
        ],
      },
      {
        en: 'For one button that does both jobs, use a Powered Toggle Latch. Every pulse at its rear, or a right-click, swaps on and off.',
        es: 'Para que un solo botón haga las dos cosas, usa la palanca de cierre motorizada. Cada pulso por detrás, o un clic derecho, alterna entre encendido y apagado.',
        picture: [
          removeParts([2, 0, 1], [2, 0, 2]),
          addPart('toggleLatchOn', [2, 0, 0], 'east'),
          addPart('wireOn', [3, 0, 0], 'east'),
          addPart('lampOn', [4, 0, 0]),
          showClick([0, -0.3, 0], 'On, off, on…', 'Enciende, apaga…'),
        ],
      },
    ],
  },
  {
    id: 'pulses',
    title: { en: 'Delay, stretch and repeat', es: 'Retrasa, alarga y repite' },
    thumbnail: 'pulseExtender',
    itemIds: ['create:pulse_repeater', 'create:pulse_extender', 'create:pulse_timer'],
    scenes: ['pulse_repeater', 'pulse_extender', 'pulse_timer'],
    steps: [
      {
        en: 'To make something happen later, send the button through a Pulse Repeater. Hold the use button on it to set the wait, as long as an hour. Then it gives one blip.',
        es: 'Para que algo ocurra más tarde, pasa el botón por un repetidor de pulsos. Mantén el botón de usar sobre él para fijar la espera, de hasta una hora. Después da un solo destello.',
        picture: [
          addPart('button', [0, 0, 0]),
          addPart('pulseRepeater', [1, 0, 0], 'east'),
          addPart('wire', [2, 0, 0], 'east'),
          addPart('lamp', [3, 0, 0]),
          showClick([1, -0.2, 0], 'Waiting time', 'Tiempo de espera'),
        ],
      },
      {
        en: 'To hold a door open, use a Pulse Extender. It comes on almost at once and lasts for the time you set, again up to an hour.',
        es: 'Para mantener una puerta abierta, usa un extensor de pulso. Se enciende casi al instante y dura el tiempo que fijes, también hasta una hora.',
        picture: [
          addPart('pulseExtender', [1, 0, 0], 'east'),
          addPart('wireOn', [2, 0, 0], 'east'),
          addPart('lampOn', [3, 0, 0]),
          showClick([1, -0.2, 0], 'Time on', 'Tiempo encendido'),
        ],
      },
      {
        en: 'A Pulse Timer is a clock in one block and needs no input. Right-click its base to invert it, for machines such as the deployer that act when the signal drops.',
        es: 'El temporizador de pulso es un reloj de un solo bloque y no necesita entrada. Haz clic derecho en su base para invertirlo, útil con máquinas como el desplegador, que actúan al cortarse la señal.',
        picture: [
          removeParts([0, 0, 0]),
          addPart('pulseTimer', [1, 0, 0], 'east'),
          showFlow('signal', [1.4, 0, 0], [2.3, 0, 0]),
          showClick([0.9, -0.1, 0], 'Interval', 'Intervalo'),
        ],
      },
      {
        en: 'Don’t try to start the timer with a lever. Power at its rear stops the clock and sends it back to zero.',
        es: 'No intentes arrancar el temporizador con una palanca. Una señal por detrás detiene el reloj y lo pone a cero.',
        picture: [
          addPart('leverOn', [0, 0, 0]),
          addPart('wire', [2, 0, 0], 'east'),
          addPart('lamp', [3, 0, 0]),
          showMistake([1.2, -0.35, 0.3], 'Stopped', 'Parado'),
        ],
      },
    ],
  },
  {
    id: 'redstone-link',
    title: { en: 'Redstone without wires', es: 'Redstone sin cables' },
    thumbnail: 'receiver',
    itemIds: ['create:redstone_link'],
    scenes: ['redstone_link'],
    steps: [
      {
        en: 'Put a Redstone Link next to a lever. Right-click its two slots with any items: that pair is the name of your channel.',
        es: 'Pon un enlace de redstone junto a una palanca. Haz clic derecho con dos objetos cualesquiera en sus ranuras: esa pareja es el nombre de tu canal.',
        picture: [
          addPart('leverOn', [0, 0, 1], 'north'),
          addPart('transmitter', [0, 0, 0]),
          showClick([0, -0.3, 0.15], 'Channel', 'Canal'),
        ],
      },
      {
        en: 'Place another, up to 256 blocks away, with the same pair. Wrench it, or crouch and right-click, and it grows a dish and repeats the lever.',
        es: 'Coloca otro, a 256 bloques como mucho, con la misma pareja. Usa la llave, o agáchate y haz clic derecho, y le saldrá una antena que repite lo que haga la palanca.',
        picture: [
          addPart('receiver', [3, 0, 0]),
          addPart('lampOn', [3, 0, -1]),
          showFlow('signal', [0.3, 0.6, -0.2], [1.5, 1, -0.2], [2.6, 0.55, -0.2]),
          showWrench([3, -0.35, 0.35]),
        ],
      },
      {
        en: 'If the lamp stays dark, compare the slots. One different item, or the same two swapped, is another channel.',
        es: 'Si la lámpara no se enciende, compara las ranuras. Un objeto distinto, o los mismos dos intercambiados, ya es otro canal.',
        picture: [
          addPart('mismatchedReceiver', [3, 0, 0]),
          addPart('lamp', [3, 0, -1]),
          showMistake([3.4, -0.5, 0.5], 'Different pair', 'Otra pareja'),
        ],
      },
    ],
  },
  {
    id: 'quartz-lamps',
    title: { en: 'Build a selector panel', es: 'Construye un panel selector' },
    thumbnail: 'quartzLampOn',
    itemIds: ['create:rose_quartz_lamp'],
    scenes: ['rose_quartz_lamp'],
    steps: [
      {
        en: 'Give each option its own Rose Quartz Lamp, side by side, with a button on top. Press one, and that lamp lights and goes on giving power after the button pops out.',
        es: 'Dale a cada opción su propia lámpara de cuarzo rosado, todas en fila y con un botón encima. Pulsa uno y esa lámpara se enciende y sigue dando señal cuando el botón vuelve.',
        picture: [
          addParts('quartzLamp', [0, 0, 0], [2, 0, 0]),
          addPart('quartzLampOn', [0, 0, 0]),
          addParts('button', [0, 1, 0], [2, 1, 0]),
          showClick([0, 0.65, 0], 'Press', 'Pulsar'),
        ],
      },
      {
        en: 'Lamps that touch act as one selector, so lighting a second puts out the first. Leave gaps if you want several on, or switch them with the Wrench.',
        es: 'Las lámparas que se tocan forman un solo selector: al encender otra, se apaga la primera. Sepáralas si quieres varias encendidas, o cámbialas con la llave.',
        picture: [
          addPart('quartzLamp', [0, 0, 0]),
          addPart('quartzLampOn', [1, 0, 0]),
          showClick([1, 0.65, 0], 'Press', 'Pulsar'),
          showMistake([0, 0, 0.5], 'Goes out', 'Se apaga'),
        ],
      },
      {
        en: 'Read the choice with a comparator at the end of the row. Its strength tells you how far away the lit lamp is.',
        es: 'Lee la elección con un comparador al final de la fila. Su intensidad te dice a qué distancia está la lámpara encendida.',
        picture: [
          addPart('comparator', [3, 0, 0], 'east'),
          addPart('wireOn', [4, 0, 0], 'east'),
          showFlow('signal', [1, -0.3, 0.8], [3, -0.3, 0.8]),
        ],
      },
    ],
  },
];
