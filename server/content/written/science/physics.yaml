id: physics
subjectId: science
title:
  en: Physics
  hi: भौतिकी
topics:
  - id: mechanics
    title:
      en: Motion, force and energy
      hi: गति, बल एवं ऊर्जा
  - id: heat-light-sound
    title:
      en: Heat, light and sound
      hi: ऊष्मा, प्रकाश एवं ध्वनि
  - id: electricity
    title:
      en: Electricity and magnetism
      hi: विद्युत एवं चुंबकत्व
questions:
  - id: physics-001
    topicId: mechanics
    level: easy
    en:
      stem: What is the SI unit of pressure?
      options: [Pascal, Newton, Joule, Coulomb]
      solution: Pressure is force per unit area. One pascal equals one newton per square metre.
    hi:
      stem: दाब का SI मात्रक क्या है?
      options: [पास्कल, न्यूटन, जूल, कूलॉम]
      solution: प्रति एकांक क्षेत्रफल पर लगने वाला बल दाब है। एक पास्कल एक न्यूटन प्रति वर्ग मीटर के बराबर है।
  - id: physics-002
    topicId: mechanics
    level: easy
    en:
      stem: Passengers lurch forward when a bus stops suddenly. This is due to
      options: [inertia, gravity, buoyancy, elasticity]
      solution: The feet stop with the bus, but the upper body tends to keep moving. Newton’s first law describes this inertia.
    hi:
      stem: बस के अचानक रुकने पर यात्री आगे की ओर झुक जाते हैं। इसका कारण है—
      options: [जड़त्व, गुरुत्व, उत्प्लावन, प्रत्यास्थता]
      solution: पैर बस के साथ रुक जाते हैं, पर ऊपरी शरीर गति में बना रहता है। न्यूटन का पहला नियम इसी जड़त्व को बताता है।
  - id: physics-003
    topicId: mechanics
    level: easy
    en:
      stem: Which of these is a vector quantity?
      options: [Velocity, Distance, Mass, Temperature]
      solution: Velocity has both magnitude and direction. The other three have magnitude alone and are scalars.
    hi:
      stem: निम्नलिखित में से कौन-सी सदिश राशि है?
      options: [वेग, दूरी, द्रव्यमान, तापमान]
      solution: वेग में परिमाण और दिशा दोनों होते हैं। शेष तीनों में केवल परिमाण होता है, अतः वे अदिश हैं।
  - id: physics-004
    topicId: mechanics
    level: easy
    en:
      stem: Which energy is stored in a stretched bow?
      options: [Potential energy, Kinetic energy, Chemical energy, Electrical energy]
      solution: Work done in changing the bow’s shape is stored as potential energy. On release it becomes the arrow’s kinetic energy.
    hi:
      stem: खिंचे हुए धनुष में कौन-सी ऊर्जा संचित होती है?
      options: [स्थितिज ऊर्जा, गतिज ऊर्जा, रासायनिक ऊर्जा, विद्युत ऊर्जा]
      solution: धनुष की आकृति बदलने में किया गया कार्य स्थितिज ऊर्जा के रूप में संचित होता है। छोड़ने पर यह तीर की गतिज ऊर्जा बनती है।
  - id: physics-005
    topicId: mechanics
    level: easy
    en:
      stem: Which instrument measures atmospheric pressure?
      options: [Barometer, Hygrometer, Anemometer, Lactometer]
      solution: Torricelli’s barometer balances air pressure against a mercury column. A hygrometer measures humidity and an anemometer wind speed.
    hi:
      stem: वायुमंडलीय दाब किस यंत्र से मापा जाता है?
      options: [बैरोमीटर, हाइग्रोमीटर, एनीमोमीटर, लैक्टोमीटर]
      solution: टॉरिसेली का बैरोमीटर वायुदाब को पारे के स्तंभ से संतुलित करता है। हाइग्रोमीटर आर्द्रता और एनीमोमीटर पवन की चाल मापता है।
  - id: physics-006
    topicId: mechanics
    level: easy
    en:
      stem: A light year is a unit of
      options: [distance, time, speed, brightness]
      solution: It is the distance that light covers in vacuum in a year. The parsec is another unit of astronomical distance.
    hi:
      stem: प्रकाश वर्ष किसका मात्रक है?
      options: [दूरी, समय, चाल, चमक]
      solution: यह निर्वात में प्रकाश द्वारा एक वर्ष में तय की गई दूरी है। पारसेक भी खगोलीय दूरी का मात्रक है।
  - id: physics-007
    topicId: mechanics
    level: easy
    en:
      stem: Ball bearings are fitted in machines to reduce
      options: [friction, weight, momentum, air pressure]
      solution: They replace sliding with rolling. Rolling friction is much smaller than sliding friction.
    hi:
      stem: मशीनों में बॉल बेयरिंग किसे कम करने के लिए लगाए जाते हैं?
      options: [घर्षण, भार, संवेग, वायुदाब]
      solution: ये फिसलने को लुढ़कने में बदल देते हैं। लोटनिक घर्षण सर्पी घर्षण से बहुत कम होता है।
  - id: physics-008
    topicId: heat-light-sound
    level: easy
    en:
      stem: Sound cannot travel through
      options: [vacuum, steel, sea water, dry air]
      solution: Sound is a mechanical wave and needs particles to carry it. Astronauts in space therefore talk by radio.
    hi:
      stem: ध्वनि किसमें से होकर नहीं चल सकती?
      options: [निर्वात, इस्पात, समुद्री जल, शुष्क वायु]
      solution: ध्वनि यांत्रिक तरंग है, जिसे चलने के लिए कण चाहिए। इसीलिए अंतरिक्ष यात्री रेडियो से बात करते हैं।
  - id: physics-009
    topicId: heat-light-sound
    level: easy
    en:
      stem: Which mirror gives a driver the widest view of the traffic behind?
      options: [Convex mirror, Concave mirror, Plane mirror, Parabolic concave mirror]
      solution: A convex mirror forms erect, diminished images and so covers a wide field. Concave mirrors serve in headlights.
    hi:
      stem: कौन-सा दर्पण चालक को पीछे के यातायात का सबसे विस्तृत दृश्य देता है?
      options: [उत्तल दर्पण, अवतल दर्पण, समतल दर्पण, परवलयिक अवतल दर्पण]
      solution: उत्तल दर्पण सीधा और छोटा प्रतिबिंब बनाता है, अतः उसका दृष्टि-क्षेत्र बड़ा होता है। अवतल दर्पण हेडलाइट में लगते हैं।
  - id: physics-010
    topicId: heat-light-sound
    level: easy
    en:
      stem: Heat from the Sun reaches the Earth by
      options: [radiation, conduction, convection, diffusion]
      solution: Radiation needs no medium, so it crosses empty space. Conduction and convection both need matter.
    hi:
      stem: सूर्य की ऊष्मा पृथ्वी तक किस विधि से पहुँचती है?
      options: [विकिरण, चालन, संवहन, विसरण]
      solution: विकिरण को माध्यम नहीं चाहिए, अतः वह अंतरिक्ष पार कर लेता है। चालन और संवहन के लिए पदार्थ आवश्यक है।
  - id: physics-011
    topicId: heat-light-sound
    level: easy
    en:
      stem: The splitting of white light into colours by a prism is called
      options: [dispersion, reflection, diffraction, polarisation]
      solution: Each colour travels at a different speed in glass and bends by a different angle. The band formed is the spectrum.
    hi:
      stem: प्रिज्म द्वारा श्वेत प्रकाश का रंगों में बँटना क्या कहलाता है?
      options: [विक्षेपण, परावर्तन, विवर्तन, ध्रुवण]
      solution: काँच में हर रंग की चाल अलग होती है, अतः वह अलग कोण से मुड़ता है। रंगों की पट्टी स्पेक्ट्रम कहलाती है।
  - id: physics-012
    topicId: heat-light-sound
    level: easy
    en:
      stem: An echo is caused by the ____ of sound.
      options: [reflection, refraction, absorption, interference]
      solution: Sound returning from a distant wall or hill is heard again. Many overlapping reflections in a hall cause reverberation.
    hi:
      stem: प्रतिध्वनि का कारण ध्वनि का ____ है।
      options: [परावर्तन, अपवर्तन, अवशोषण, व्यतिकरण]
      solution: दूर की दीवार या पहाड़ी से लौटी ध्वनि दोबारा सुनाई देती है। हॉल में बार-बार परावर्तन से अनुरणन होता है।
  - id: physics-013
    topicId: heat-light-sound
    level: easy
    en:
      stem: What is the SI unit of temperature?
      options: [Kelvin, Calorie, Degree Fahrenheit, Candela]
      solution: The kelvin scale starts at absolute zero. The calorie measures heat and the candela luminous intensity.
    hi:
      stem: ताप का SI मात्रक क्या है?
      options: [केल्विन, कैलोरी, डिग्री फारेनहाइट, कैंडेला]
      solution: केल्विन पैमाना परम शून्य से आरंभ होता है। कैलोरी ऊष्मा का और कैंडेला ज्योति तीव्रता का मात्रक है।
  - id: physics-014
    topicId: heat-light-sound
    level: easy
    en:
      stem: Gaps are left between lengths of rail to allow for
      options: [thermal expansion, drainage of rainwater, magnetic attraction, electrical insulation]
      solution: Steel lengthens when heated. Without room to expand, the rails could buckle in summer.
    hi:
      stem: रेल की पटरियों के जोड़ पर खाली स्थान किसके लिए छोड़ा जाता है?
      options: [ऊष्मीय प्रसार, वर्षा जल की निकासी, चुंबकीय आकर्षण, विद्युत रोधन]
      solution: गर्म होने पर इस्पात की लंबाई बढ़ती है। फैलने की जगह न हो तो गर्मी में पटरियाँ मुड़ सकती हैं।
  - id: physics-015
    topicId: electricity
    level: easy
    en:
      stem: What is the SI unit of electrical resistance?
      options: [Ohm, Volt, Ampere, Watt]
      solution: Resistance is potential difference divided by current. One ohm is one volt per ampere.
    hi:
      stem: विद्युत प्रतिरोध का SI मात्रक क्या है?
      options: [ओम, वोल्ट, ऐम्पियर, वाट]
      solution: विभवांतर और धारा का अनुपात प्रतिरोध है। एक ओम एक वोल्ट प्रति ऐम्पियर होता है।
  - id: physics-016
    topicId: electricity
    level: easy
    en:
      stem: The filament of an incandescent bulb is made of
      options: [tungsten, copper, aluminium, lead]
      solution: Tungsten has a very high melting point, so it glows white-hot without melting. Argon in the bulb prolongs its life.
    hi:
      stem: तापदीप्त बल्ब का तंतु किस धातु का बना होता है?
      options: [टंगस्टन, ताँबा, ऐलुमिनियम, सीसा]
      solution: टंगस्टन का गलनांक बहुत ऊँचा है, अतः यह पिघले बिना चमकता है। बल्ब में भरी आर्गन तंतु की आयु बढ़ाती है।
  - id: physics-017
    topicId: electricity
    level: easy
    en:
      stem: Which device changes electrical energy into mechanical energy?
      options: [Motor, Dynamo, Transformer, Solar cell]
      solution: A motor turns because a current-carrying coil feels a force in a magnetic field. A dynamo does the reverse conversion.
    hi:
      stem: कौन-सी युक्ति विद्युत ऊर्जा को यांत्रिक ऊर्जा में बदलती है?
      options: [मोटर, डायनेमो, ट्रांसफॉर्मर, सौर सेल]
      solution: चुंबकीय क्षेत्र में धारावाही कुंडली पर बल लगने से मोटर घूमती है। डायनेमो इसका उलटा रूपांतरण करता है।
  - id: physics-018
    topicId: electricity
    level: easy
    en:
      stem: Which of these is an electrical insulator?
      options: [Rubber, Graphite, Mercury, Salt water]
      solution: Rubber has almost no free charges, so electricians’ gloves are made of it. Graphite conducts although it is a non-metal.
    hi:
      stem: निम्नलिखित में से कौन विद्युतरोधी है?
      options: [रबर, ग्रेफाइट, पारा, खारा जल]
      solution: रबर में मुक्त आवेश लगभग नहीं होते, इसलिए बिजली मिस्त्री के दस्ताने इससे बनते हैं। ग्रेफाइट अधातु होकर भी चालक है।
  - id: physics-019
    topicId: electricity
    level: easy
    en:
      stem: Which metal is strongly attracted by a magnet?
      options: [Nickel, Copper, Silver, Aluminium]
      solution: Iron, cobalt and nickel are ferromagnetic. The other metals listed show no noticeable attraction.
    hi:
      stem: चुंबक किस धातु को प्रबलता से आकर्षित करता है?
      options: [निकैल, ताँबा, चाँदी, ऐलुमिनियम]
      solution: लोहा, कोबाल्ट और निकैल लौहचुंबकीय हैं। दी गई अन्य धातुओं में स्पष्ट आकर्षण नहीं दिखता।
  - id: physics-020
    topicId: electricity
    level: easy
    en:
      stem: An electric fuse works on which effect of current?
      options: [Heating effect, Magnetic effect, Chemical effect, Photoelectric effect]
      solution: Excess current heats the fuse wire until it melts and breaks the circuit. The wire therefore has a low melting point.
    hi:
      stem: विद्युत फ्यूज धारा के किस प्रभाव पर कार्य करता है?
      options: [ऊष्मीय प्रभाव, चुंबकीय प्रभाव, रासायनिक प्रभाव, प्रकाश-विद्युत प्रभाव]
      solution: अधिक धारा से फ्यूज तार गर्म होकर पिघलता है और परिपथ टूट जाता है। इसीलिए इसका गलनांक कम रखा जाता है।
  - id: physics-021
    topicId: mechanics
    level: medium
    en:
      stem: Hydraulic brakes work on
      options: [Pascal’s law, Hooke’s law, Archimedes’ principle, Bernoulli’s principle]
      solution: Pressure applied to an enclosed liquid passes undiminished in every direction. Hydraulic lifts use the same law.
    hi:
      stem: हाइड्रोलिक ब्रेक किस पर आधारित हैं?
      options: [पास्कल का नियम, हुक का नियम, आर्किमिडीज का सिद्धांत, बर्नूली का सिद्धांत]
      solution: बंद द्रव पर लगाया गया दाब हर दिशा में बिना घटे संचरित होता है। हाइड्रोलिक लिफ्ट भी इसी नियम पर चलती है।
  - id: physics-022
    topicId: mechanics
    level: medium
    en:
      stem: Small drops of water are spherical because of
      options: [surface tension, viscosity, atmospheric pressure, capillarity]
      solution: Surface tension pulls a liquid into the least possible surface area. For a given volume, that shape is a sphere.
    hi:
      stem: जल की छोटी बूँदें किस कारण गोल होती हैं?
      options: [पृष्ठ तनाव, श्यानता, वायुमंडलीय दाब, केशिकत्व]
      solution: पृष्ठ तनाव द्रव का पृष्ठीय क्षेत्रफल न्यूनतम करता है। दिए गए आयतन के लिए गोले का क्षेत्रफल सबसे कम होता है।
  - id: physics-023
    topicId: mechanics
    level: medium
    en:
      stem: If the speed of a body is tripled, its kinetic energy becomes
      options: [9 times, 3 times, 6 times, 27 times]
      solution: Kinetic energy is ½mv², so it varies as the square of speed. Here 3 × 3 = 9.
    hi:
      stem: किसी पिंड की चाल तिगुनी करने पर उसकी गतिज ऊर्जा हो जाएगी—
      options: [9 गुनी, 3 गुनी, 6 गुनी, 27 गुनी]
      solution: गतिज ऊर्जा ½mv² है, अतः यह चाल के वर्ग के समानुपाती है। यहाँ 3 × 3 = 9।
  - id: physics-024
    topicId: mechanics
    level: medium
    en:
      stem: The slope of a velocity–time graph gives
      options: [acceleration, displacement, momentum, average speed]
      solution: The slope is change in velocity divided by time. The area under the same graph gives displacement.
    hi:
      stem: वेग–समय ग्राफ की ढाल क्या दर्शाती है?
      options: [त्वरण, विस्थापन, संवेग, औसत चाल]
      solution: ढाल वेग-परिवर्तन और समय का अनुपात है। इसी ग्राफ के नीचे का क्षेत्रफल विस्थापन देता है।
  - id: physics-025
    topicId: mechanics
    level: medium
    en:
      stem: One horsepower is about
      options: [746 W, 476 W, 674 W, 1000 W]
      solution: Horsepower is an older unit of power, still used for pumps and engines. It is roughly three-quarters of a kilowatt.
    hi:
      stem: एक अश्वशक्ति लगभग किसके बराबर है?
      options: [746 W, 476 W, 674 W, 1000 W]
      solution: अश्वशक्ति शक्ति का पुराना मात्रक है, जो पंपों और इंजनों में अब भी चलता है। यह लगभग पौन किलोवाट है।
  - id: physics-026
    topicId: mechanics
    level: medium
    en:
      stem: The recoil of a gun is explained by the conservation of
      options: [linear momentum, kinetic energy, angular momentum, electric charge]
      solution: Total momentum is zero before firing. The gun must move back to balance the bullet’s forward momentum.
    hi:
      stem: बंदूक का पीछे की ओर झटका देना किसके संरक्षण से समझाया जाता है?
      options: [रैखिक संवेग, गतिज ऊर्जा, कोणीय संवेग, विद्युत आवेश]
      solution: गोली चलने से पहले कुल संवेग शून्य होता है। गोली के आगे के संवेग को संतुलित करने के लिए बंदूक पीछे हटती है।
  - id: physics-027
    topicId: mechanics
    level: medium
    en:
      stem: A stone has a mass of 12 kg on the Earth. What is its mass on the Moon?
      options: [12 kg, 2 kg, 72 kg, 6 kg]
      solution: Mass does not depend on location. It is the weight that falls to about one-sixth on the Moon.
    hi:
      stem: पृथ्वी पर एक पत्थर का द्रव्यमान 12 kg है। चंद्रमा पर इसका द्रव्यमान कितना होगा?
      options: [12 kg, 2 kg, 72 kg, 6 kg]
      solution: द्रव्यमान स्थान पर निर्भर नहीं करता। चंद्रमा पर भार घटकर लगभग छठा भाग रह जाता है, द्रव्यमान नहीं।
  - id: physics-028
    topicId: heat-light-sound
    level: medium
    en:
      stem: Myopia is corrected with a
      options: [concave lens, convex lens, cylindrical lens, plane glass plate]
      solution: A myopic eye focuses distant objects in front of the retina. A diverging lens moves the image back onto it.
    hi:
      stem: निकट-दृष्टि दोष का निवारण किससे किया जाता है?
      options: [अवतल लेंस, उत्तल लेंस, बेलनाकार लेंस, समतल काँच पट्टिका]
      solution: इस दोष में दूर की वस्तु का प्रतिबिंब रेटिना से पहले बनता है। अपसारी लेंस उसे रेटिना पर पहुँचा देता है।
  - id: physics-029
    topicId: heat-light-sound
    level: medium
    en:
      stem: The clear sky looks blue because of the ____ of sunlight.
      options: [scattering, reflection, refraction, interference]
      solution: Air molecules scatter short wavelengths far more than long ones. Without an atmosphere the sky would look black.
    hi:
      stem: स्वच्छ आकाश सूर्य के प्रकाश के ____ के कारण नीला दिखता है।
      options: [प्रकीर्णन, परावर्तन, अपवर्तन, व्यतिकरण]
      solution: वायु के अणु छोटी तरंगदैर्ध्य का प्रकीर्णन कहीं अधिक करते हैं। वायुमंडल न हो तो आकाश काला दिखेगा।
  - id: physics-030
    topicId: heat-light-sound
    level: medium
    en:
      stem: The pitch of a sound depends on its
      options: [frequency, amplitude, speed, direction of travel]
      solution: A higher frequency gives a shriller sound. Amplitude decides loudness.
    hi:
      stem: ध्वनि का तारत्व किस पर निर्भर करता है?
      options: [आवृत्ति, आयाम, चाल, संचरण की दिशा]
      solution: आवृत्ति अधिक होने पर ध्वनि तीखी होती है। आयाम से प्रबलता तय होती है।
  - id: physics-031
    topicId: heat-light-sound
    level: medium
    en:
      stem: At what temperature is pure water densest?
      options: [4 °C, 0 °C, −4 °C, 100 °C]
      solution: Water contracts on warming from 0 °C to 4 °C and expands after that. Lakes therefore freeze from the top, and fish survive below.
    hi:
      stem: शुद्ध जल का घनत्व किस ताप पर अधिकतम होता है?
      options: [4 °C, 0 °C, −4 °C, 100 °C]
      solution: जल 0 °C से 4 °C तक गर्म करने पर सिकुड़ता है, फिर फैलता है। इसीलिए झीलें ऊपर से जमती हैं और नीचे मछलियाँ जीवित रहती हैं।
  - id: physics-032
    topicId: heat-light-sound
    level: medium
    en:
      stem: Why does food cook faster in a pressure cooker?
      options: [The boiling point of water rises, The boiling point of water falls, The specific heat of water rises, The density of the food decreases]
      solution: Trapped steam raises the pressure, so water gets hotter before it boils. On mountains the opposite happens and cooking is slow.
    hi:
      stem: प्रेशर कुकर में भोजन जल्दी क्यों पकता है?
      options: [जल का क्वथनांक बढ़ जाता है, जल का क्वथनांक घट जाता है, जल की विशिष्ट ऊष्मा बढ़ जाती है, भोजन का घनत्व घट जाता है]
      solution: बंद भाप दाब बढ़ाती है, जिससे जल अधिक ताप पर उबलता है। पहाड़ों पर इसका उलटा होने से भोजन देर से पकता है।
  - id: physics-033
    topicId: heat-light-sound
    level: medium
    en:
      stem: Optical fibres carry light by
      options: [total internal reflection, repeated diffraction at edges, scattering by impurities, polarisation in the core]
      solution: Light strikes the wall of the denser core at more than the critical angle and stays inside. The same effect makes diamonds sparkle.
    hi:
      stem: प्रकाशिक तंतु में प्रकाश किस परिघटना से आगे बढ़ता है?
      options: [पूर्ण आंतरिक परावर्तन, किनारों पर बार-बार विवर्तन, अशुद्धियों द्वारा प्रकीर्णन, क्रोड में ध्रुवण]
      solution: प्रकाश सघन क्रोड की दीवार पर क्रांतिक कोण से बड़े कोण पर टकराकर भीतर ही रहता है। हीरे की चमक का भी यही कारण है।
  - id: physics-034
    topicId: heat-light-sound
    level: medium
    en:
      stem: Which waves does SONAR use to measure the depth of the sea?
      options: [Ultrasonic waves, Radio waves, Infrared waves, Ultraviolet waves]
      solution: SONAR times the return of a pulse of ultrasound from the sea bed. Radar uses radio waves, which fade quickly in sea water.
    hi:
      stem: समुद्र की गहराई मापने के लिए सोनार किन तरंगों का उपयोग करता है?
      options: [पराश्रव्य तरंगें, रेडियो तरंगें, अवरक्त तरंगें, पराबैंगनी तरंगें]
      solution: सोनार समुद्र तल से पराश्रव्य स्पंद के लौटने का समय मापता है। रडार की रेडियो तरंगें समुद्री जल में शीघ्र क्षीण हो जाती हैं।
  - id: physics-035
    topicId: electricity
    level: medium
    en:
      stem: One kilowatt-hour equals
      options: [3.6 × 10⁶ J, 3.6 × 10³ J, 3.6 × 10⁵ J, 6.0 × 10⁴ J]
      solution: 1000 W × 3600 s = 3.6 × 10⁶ J. This is the ‘unit’ on an electricity bill.
    hi:
      stem: एक किलोवाट-घंटा किसके बराबर है?
      options: [3.6 × 10⁶ J, 3.6 × 10³ J, 3.6 × 10⁵ J, 6.0 × 10⁴ J]
      solution: 1000 W × 3600 s = 3.6 × 10⁶ J। बिजली के बिल की ‘यूनिट’ यही है।
  - id: physics-036
    topicId: electricity
    level: medium
    en:
      stem: Who discovered that a current-carrying wire deflects a compass needle?
      options: [Oersted, Faraday, Coulomb, Maxwell]
      solution: Oersted showed in 1820 that a current produces a magnetic field. Faraday later produced current from a changing field.
    hi:
      stem: किसने खोजा कि धारावाही तार दिक्सूचक की सुई को विक्षेपित करता है?
      options: [ऑर्स्टेड, फैराडे, कूलॉम, मैक्सवेल]
      solution: ऑर्स्टेड ने 1820 में दिखाया कि धारा चुंबकीय क्षेत्र बनाती है। बाद में फैराडे ने बदलते क्षेत्र से धारा उत्पन्न की।
  - id: physics-037
    topicId: electricity
    level: medium
    en:
      stem: What is the frequency of the domestic AC supply in India?
      options: [50 Hz, 60 Hz, 100 Hz, 220 Hz]
      solution: The supply completes 50 cycles a second. The current thus reverses direction 100 times a second.
    hi:
      stem: भारत में घरेलू प्रत्यावर्ती धारा की आवृत्ति कितनी है?
      options: [50 Hz, 60 Hz, 100 Hz, 220 Hz]
      solution: यह धारा एक सेकंड में 50 चक्र पूरे करती है। अतः इसकी दिशा एक सेकंड में 100 बार बदलती है।
  - id: physics-038
    topicId: electricity
    level: medium
    en:
      stem: Which device converts alternating current into direct current?
      options: [Rectifier, Inverter, Transformer, Rheostat]
      solution: A rectifier uses diodes, which pass current in one direction. An inverter does the opposite conversion.
    hi:
      stem: कौन-सी युक्ति प्रत्यावर्ती धारा को दिष्ट धारा में बदलती है?
      options: [रेक्टिफायर, इन्वर्टर, ट्रांसफॉर्मर, धारा नियंत्रक]
      solution: रेक्टिफायर (दिष्टकारी) के डायोड धारा को एक ही दिशा में जाने देते हैं। इन्वर्टर इसका उलटा कार्य करता है।
  - id: physics-039
    topicId: electricity
    level: medium
    en:
      stem: The heating element of an electric iron is usually made of
      options: [nichrome, copper, solder, aluminium]
      solution: Nichrome has high resistivity and resists oxidation when red-hot. Copper’s resistivity is too low for the purpose.
    hi:
      stem: विद्युत इस्तरी का तापन अवयव प्रायः किसका बना होता है?
      options: [नाइक्रोम, ताँबा, सोल्डर, ऐलुमिनियम]
      solution: नाइक्रोम की प्रतिरोधकता अधिक है और लाल तप्त होने पर भी यह शीघ्र ऑक्सीकृत नहीं होता। ताँबे की प्रतिरोधकता बहुत कम है।
  - id: physics-040
    topicId: electricity
    level: medium
    en:
      stem: A current of 2 A flows for 3 minutes. How much charge passes?
      options: [360 C, 6 C, 90 C, 180 C]
      solution: Charge is current × time, with time in seconds. So Q = 2 × 180 = 360 C.
    hi:
      stem: 2 A की धारा 3 मिनट तक बहती है। कितना आवेश प्रवाहित होगा?
      options: [360 C, 6 C, 90 C, 180 C]
      solution: आवेश = धारा × समय, जहाँ समय सेकंड में है। अतः Q = 2 × 180 = 360 C।
  - id: physics-041
    topicId: mechanics
    level: hard
    en:
      stem: The length of a simple pendulum is made four times as great. Its time period becomes
      options: [double, half, four times, one-fourth]
      solution: The period varies as the square root of the length. It does not depend on the mass of the bob.
    hi:
      stem: सरल लोलक की लंबाई चार गुनी करने पर उसका आवर्तकाल हो जाएगा—
      options: [दोगुना, आधा, चार गुना, एक-चौथाई]
      solution: आवर्तकाल लंबाई के वर्गमूल के समानुपाती होता है। यह गोलक के द्रव्यमान पर निर्भर नहीं करता।
  - id: physics-042
    topicId: mechanics
    level: hard
    en:
      stem: What is the approximate escape velocity from the Earth’s surface?
      options: [11.2 km/s, 7.9 km/s, 2.4 km/s, 29.8 km/s]
      solution: At 11.2 km/s a body of any mass can leave the Earth’s pull. The speed for a close orbit is 7.9 km/s.
    hi:
      stem: पृथ्वी की सतह से पलायन वेग लगभग कितना है?
      options: [11.2 km/s, 7.9 km/s, 2.4 km/s, 29.8 km/s]
      solution: 11.2 km/s के वेग से किसी भी द्रव्यमान का पिंड पृथ्वी के आकर्षण से बाहर जा सकता है। निकट कक्षा का कक्षीय वेग 7.9 km/s है।
  - id: physics-043
    topicId: mechanics
    level: hard
    en:
      stem: A cube of pure ice floats in a glass of pure water. When it melts, the water level
      options: [stays the same, rises slightly, falls slightly, first rises and then falls]
      solution: Floating ice displaces its own weight of water. The meltwater fills exactly that displaced volume.
    hi:
      stem: गिलास के शुद्ध जल में शुद्ध बर्फ का टुकड़ा तैर रहा है। उसके पिघलने पर जल का स्तर—
      options: [वही रहेगा, थोड़ा बढ़ेगा, थोड़ा घटेगा, पहले बढ़ेगा फिर घटेगा]
      solution: तैरती बर्फ अपने भार के बराबर जल हटाती है। पिघलकर बना जल ठीक उतना ही आयतन भरता है।
  - id: physics-044
    topicId: mechanics
    level: hard
    en:
      stem: In which of these does the load lie between the fulcrum and the effort?
      options: [Nutcracker, Scissors, Kitchen tongs, Seesaw]
      solution: A nutcracker is a second-class lever. Scissors and a seesaw have the fulcrum in the middle, and tongs have the effort there.
    hi:
      stem: इनमें से किसमें भार, आलंब और आयास के बीच होता है?
      options: [सरौता, कैंची, रसोई का चिमटा, सी-सॉ झूला]
      solution: सरौता द्वितीय श्रेणी का उत्तोलक है। कैंची और सी-सॉ में आलंब तथा चिमटे में आयास बीच में होता है।
  - id: physics-045
    topicId: mechanics
    level: hard
    en:
      stem: A person stands on a weighing scale in a lift. The reading exceeds the true weight when the lift is
      options: [going up and speeding up, going up and slowing down, going down and speeding up, going up at a constant speed]
      solution: With upward acceleration the scale pushes with m(g + a). At constant speed it shows the true weight.
    hi:
      stem: एक व्यक्ति लिफ्ट में तुला पर खड़ा है। पाठ्यांक वास्तविक भार से अधिक कब होगा?
      options: [बढ़ती चाल से ऊपर जाते समय, घटती चाल से ऊपर जाते समय, बढ़ती चाल से नीचे जाते समय, एकसमान चाल से ऊपर जाते समय]
      solution: त्वरण ऊपर की ओर होने पर तुला m(g + a) बल लगाती है। एकसमान चाल पर वह वास्तविक भार दिखाती है।
  - id: physics-046
    topicId: mechanics
    level: hard
    en:
      stem: Impulse has the same SI unit as
      options: [momentum, force, kinetic energy, torque]
      solution: Impulse is force × time and equals the change in momentum. Both are measured in N s, that is kg m/s.
    hi:
      stem: आवेग का SI मात्रक किसके मात्रक के समान है?
      options: [संवेग, बल, गतिज ऊर्जा, बल आघूर्ण]
      solution: आवेग = बल × समय, जो संवेग-परिवर्तन के बराबर है। दोनों का मात्रक N s अर्थात kg m/s है।
  - id: physics-047
    topicId: mechanics
    level: hard
    en:
      stem: By Kepler’s third law, a planet’s period T and mean orbital radius r are related as
      options: [T² ∝ r³, T³ ∝ r², T ∝ r², T² ∝ r]
      solution: The square of the period varies as the cube of the mean distance from the Sun. Outer planets thus have much longer years.
    hi:
      stem: केप्लर के तीसरे नियम से ग्रह के परिक्रमण काल T और कक्षा की माध्य त्रिज्या r में क्या संबंध है?
      options: [T² ∝ r³, T³ ∝ r², T ∝ r², T² ∝ r]
      solution: परिक्रमण काल का वर्ग सूर्य से माध्य दूरी के घन के समानुपाती है। इसलिए बाहरी ग्रहों का वर्ष बहुत लंबा होता है।
  - id: physics-048
    topicId: heat-light-sound
    level: hard
    en:
      stem: At what reading do the Celsius and Fahrenheit scales agree?
      options: [−40, −32, 40, −273]
      solution: Put F = C in F = 1.8C + 32. This gives −0.8C = 32, so C = −40.
    hi:
      stem: सेल्सियस और फारेनहाइट पैमाने किस पाठ्यांक पर समान होते हैं?
      options: [−40, −32, 40, −273]
      solution: F = 1.8C + 32 में F = C रखें। इससे −0.8C = 32, अतः C = −40।
  - id: physics-049
    topicId: heat-light-sound
    level: hard
    en:
      stem: Which property of light stays unchanged when it passes from air into glass?
      options: [Frequency, Wavelength, Speed, Amplitude]
      solution: Frequency is fixed by the source. Speed and wavelength both fall in glass in the same ratio.
    hi:
      stem: वायु से काँच में जाने पर प्रकाश का कौन-सा गुण नहीं बदलता?
      options: [आवृत्ति, तरंगदैर्ध्य, चाल, आयाम]
      solution: आवृत्ति स्रोत से तय होती है। काँच में चाल और तरंगदैर्ध्य दोनों समान अनुपात में घटती हैं।
  - id: physics-050
    topicId: heat-light-sound
    level: hard
    en:
      stem: What is the power of a concave lens of focal length 25 cm?
      options: [−4 D, +4 D, −0.25 D, +2.5 D]
      solution: Power is the reciprocal of focal length in metres, and a concave lens has a negative focal length. So P = 1/(−0.25) = −4 D.
    hi:
      stem: 25 cm फोकस दूरी वाले अवतल लेंस की क्षमता कितनी है?
      options: [−4 D, +4 D, −0.25 D, +2.5 D]
      solution: क्षमता मीटर में फोकस दूरी का व्युत्क्रम है और अवतल लेंस की फोकस दूरी ऋणात्मक होती है। अतः P = 1/(−0.25) = −4 D।
  - id: physics-051
    topicId: heat-light-sound
    level: hard
    en:
      stem: Two plane mirrors meet at 60°. How many images of an object placed between them are seen?
      options: [5, 6, 3, 7]
      solution: When 360/θ is even, the number of images is one less than it. Here 360/60 − 1 = 5.
    hi:
      stem: दो समतल दर्पण 60° पर झुके हैं। उनके बीच रखी वस्तु के कितने प्रतिबिंब दिखेंगे?
      options: [5, 6, 3, 7]
      solution: 360/θ सम होने पर प्रतिबिंबों की संख्या उससे एक कम होती है। यहाँ 360/60 − 1 = 5।
  - id: physics-052
    topicId: heat-light-sound
    level: hard
    en:
      stem: Which change leaves the speed of sound in dry air unaffected?
      options: [Raising pressure at fixed temperature, Raising temperature at fixed pressure, Lowering temperature at fixed pressure, Adding water vapour at fixed temperature]
      solution: At fixed temperature, pressure and density rise in the same ratio, so the speed stays the same. Warmth and humidity both raise it.
    hi:
      stem: किस परिवर्तन से शुष्क वायु में ध्वनि की चाल नहीं बदलती?
      options: [नियत ताप पर दाब बढ़ाना, नियत दाब पर ताप बढ़ाना, नियत दाब पर ताप घटाना, नियत ताप पर जलवाष्प मिलाना]
      solution: नियत ताप पर दाब और घनत्व समान अनुपात में बढ़ते हैं, अतः चाल वही रहती है। ताप और आर्द्रता दोनों चाल बढ़ाते हैं।
  - id: physics-053
    topicId: heat-light-sound
    level: hard
    en:
      stem: A train’s horn sounds shriller as it approaches and deeper as it leaves. This is the
      options: [Doppler effect, Raman effect, Tyndall effect, Compton effect]
      solution: Relative motion between source and listener changes the observed frequency. Speed guns use the same effect.
    hi:
      stem: पास आती रेलगाड़ी का हॉर्न तीखा और दूर जाती का मोटा सुनाई देता है। यह है—
      options: [डॉप्लर प्रभाव, रमन प्रभाव, टिंडल प्रभाव, कॉम्पटन प्रभाव]
      solution: स्रोत और श्रोता की सापेक्ष गति से आभासी आवृत्ति बदलती है। स्पीड गन भी इसी प्रभाव पर काम करती है।
  - id: physics-054
    topicId: heat-light-sound
    level: hard
    en:
      stem: Steam at 100 °C burns more severely than water at 100 °C because of its
      options: [latent heat, higher specific heat, higher conductivity, lower density]
      solution: On condensing on the skin, each gram of steam releases about 540 calories. Boiling water has no such extra heat to give.
    hi:
      stem: 100 °C की भाप 100 °C के जल से अधिक जलन किस कारण देती है?
      options: [गुप्त ऊष्मा, अधिक विशिष्ट ऊष्मा, अधिक चालकता, कम घनत्व]
      solution: त्वचा पर संघनित होते समय हर ग्राम भाप लगभग 540 कैलोरी छोड़ती है। उबलते जल में यह अतिरिक्त ऊष्मा नहीं होती।
  - id: physics-055
    topicId: electricity
    level: hard
    en:
      stem: A wire of resistance R is stretched uniformly to twice its length. Its new resistance is
      options: [4R, 2R, R/2, R/4]
      solution: The volume is fixed, so doubling the length halves the cross-section. Each change doubles the resistance, giving 4R.
    hi:
      stem: R प्रतिरोध के तार को एकसमान खींचकर लंबाई दोगुनी कर दी जाती है। नया प्रतिरोध होगा—
      options: [4R, 2R, R/2, R/4]
      solution: आयतन नियत है, अतः लंबाई दोगुनी होने पर अनुप्रस्थ काट आधी होती है। दोनों परिवर्तन प्रतिरोध को दोगुना करते हैं, जिससे 4R मिलता है।
  - id: physics-056
    topicId: electricity
    level: hard
    en:
      stem: In Fleming’s left-hand rule, the forefinger points along the
      options: [magnetic field, electric current, force on the conductor, induced voltage]
      solution: The forefinger shows the field, the middle finger the current and the thumb the force. The rule applies to motors.
    hi:
      stem: फ्लेमिंग के वामहस्त नियम में तर्जनी किसकी दिशा बताती है?
      options: [चुंबकीय क्षेत्र, विद्युत धारा, चालक पर लगने वाला बल, प्रेरित वोल्टता]
      solution: तर्जनी क्षेत्र, मध्यमा धारा और अँगूठा बल की दिशा बताता है। यह नियम मोटर पर लागू होता है।
  - id: physics-057
    topicId: electricity
    level: hard
    en:
      stem: The resistance of which material falls as its temperature rises?
      options: [Silicon, Copper, Silver, Platinum]
      solution: Heating frees more charge carriers in a semiconductor such as silicon. In metals, resistance rises with temperature.
    hi:
      stem: ताप बढ़ने पर किस पदार्थ का प्रतिरोध घटता है?
      options: [सिलिकॉन, ताँबा, चाँदी, प्लैटिनम]
      solution: सिलिकॉन जैसे अर्धचालक में गर्म करने पर अधिक आवेश वाहक मुक्त होते हैं। धातुओं का प्रतिरोध ताप के साथ बढ़ता है।
  - id: physics-058
    topicId: electricity
    level: hard
    en:
      stem: The weber is the SI unit of
      options: [magnetic flux, magnetic field, inductance, electrical conductance]
      solution: One weber is one tesla times one square metre. Field is measured in tesla, inductance in henry and conductance in siemens.
    hi:
      stem: वेबर किसका SI मात्रक है?
      options: [चुंबकीय फ्लक्स, चुंबकीय क्षेत्र, प्रेरकत्व, विद्युत चालकत्व]
      solution: एक वेबर एक टेस्ला और एक वर्ग मीटर का गुणनफल है। क्षेत्र का मात्रक टेस्ला, प्रेरकत्व का हेनरी और चालकत्व का सीमेंस है।
  - id: physics-059
    topicId: electricity
    level: hard
    en:
      stem: A galvanometer is converted into an ammeter by adding a
      options: [low resistance in parallel, high resistance in parallel, low resistance in series, high resistance in series]
      solution: The low parallel resistance, called a shunt, carries most of the current. A high series resistance makes a voltmeter instead.
    hi:
      stem: गैल्वेनोमीटर को ऐमीटर में बदलने के लिए क्या जोड़ा जाता है?
      options: [समांतर क्रम में कम प्रतिरोध, समांतर क्रम में उच्च प्रतिरोध, श्रेणी क्रम में कम प्रतिरोध, श्रेणी क्रम में उच्च प्रतिरोध]
      solution: समांतर लगा कम प्रतिरोध (शंट) अधिकांश धारा ले जाता है। श्रेणी में उच्च प्रतिरोध जोड़ने से वोल्टमीटर बनता है।
  - id: physics-060
    topicId: electricity
    level: hard
    en:
      stem: What is the role of heavy water in a nuclear power reactor?
      options: [It slows down neutrons, It speeds up neutrons, It acts as the fuel, It absorbs all free neutrons]
      solution: Heavy water is a moderator, and slow neutrons split uranium more readily. Cadmium or boron rods absorb neutrons.
    hi:
      stem: नाभिकीय विद्युत रिएक्टर में भारी जल का क्या कार्य है?
      options: [न्यूट्रॉनों को मंद करना, न्यूट्रॉनों को तेज करना, ईंधन का काम करना, सभी मुक्त न्यूट्रॉन सोखना]
      solution: भारी जल मंदक है और मंद न्यूट्रॉन यूरेनियम का विखंडन आसानी से करते हैं। न्यूट्रॉन सोखने का काम कैडमियम या बोरॉन की छड़ें करती हैं।
  - id: physics-061
    topicId: mechanics
    level: advanced
    en:
      stem: "Which statements about acceleration due to gravity are correct?\nI. It is greater at the poles than at the equator.\nII. It is greatest at the centre of the Earth.\nIII. It decreases with height above the surface."
      options: [I and III only, I and II only, II and III only, All three]
      solution: The poles are nearer the centre, so g is greater there, and it falls with height. At the centre g is zero.
    hi:
      stem: "गुरुत्वीय त्वरण के बारे में कौन-से कथन सही हैं?\nI. यह विषुवत रेखा की अपेक्षा ध्रुवों पर अधिक है।\nII. यह पृथ्वी के केंद्र पर अधिकतम है।\nIII. यह सतह से ऊँचाई के साथ घटता है।"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: ध्रुव केंद्र के अधिक निकट हैं, अतः वहाँ g अधिक है और ऊँचाई के साथ यह घटता है। केंद्र पर g शून्य है।
  - id: physics-062
    topicId: mechanics
    level: advanced
    en:
      stem: A 1000 kg car moving at 72 km/h is stopped in 40 m by a constant force. What is the force?
      options: [5000 N, 10000 N, 1800 N, 500 N]
      solution: 72 km/h is 20 m/s, so the retardation is 400/80 = 5 m/s². The force is 1000 × 5 = 5000 N.
    hi:
      stem: 72 km/h से चलती 1000 kg की कार नियत बल से 40 m में रुक जाती है। बल कितना है?
      options: [5000 N, 10000 N, 1800 N, 500 N]
      solution: 72 km/h = 20 m/s, अतः मंदन 400/80 = 5 m/s² है। बल 1000 × 5 = 5000 N होगा।
  - id: physics-063
    topicId: mechanics
    level: advanced
    en:
      stem: A pump of 50% efficiency lifts 600 kg of water through 10 m in one minute. What is its input power? (g = 10 m/s²)
      options: [2000 W, 1000 W, 500 W, 6000 W]
      solution: Useful power is 600 × 10 × 10/60 = 1000 W. That is half the input, so the input is 2000 W.
    hi:
      stem: 50% दक्षता वाला पंप एक मिनट में 600 kg जल 10 m ऊपर चढ़ाता है। उसकी निवेशी शक्ति कितनी है? (g = 10 m/s²)
      options: [2000 W, 1000 W, 500 W, 6000 W]
      solution: उपयोगी शक्ति 600 × 10 × 10/60 = 1000 W है। यह निवेशी शक्ति की आधी है, अतः निवेशी शक्ति 2000 W है।
  - id: physics-064
    topicId: mechanics
    level: advanced
    en:
      stem: A solid weighs 60 N in air and 45 N when fully immersed in water. What does it weigh fully immersed in oil of relative density 0.8?
      options: [48 N, 36 N, 12 N, 52 N]
      solution: The upthrust in water is 15 N, so in oil it is 0.8 × 15 = 12 N. The apparent weight is 60 − 12 = 48 N.
    hi:
      stem: एक ठोस का भार वायु में 60 N और जल में पूरा डूबने पर 45 N है। 0.8 आपेक्षिक घनत्व के तेल में पूरा डूबने पर भार कितना होगा?
      options: [48 N, 36 N, 12 N, 52 N]
      solution: जल में उत्प्लावन बल 15 N है, अतः तेल में 0.8 × 15 = 12 N होगा। आभासी भार 60 − 12 = 48 N है।
  - id: physics-065
    topicId: mechanics
    level: advanced
    en:
      stem: "Which of these statements about uniform circular motion is or are correct?\nI. The acceleration is zero.\nII. The kinetic energy is constant.\nIII. The centripetal force does no work."
      options: [II and III only, II only, I and III only, I and II only]
      solution: The direction keeps changing, so there is acceleration towards the centre. The force is perpendicular to the motion, does no work and leaves the speed unchanged.
    hi:
      stem: "एकसमान वृत्तीय गति के बारे में कौन-सा/से कथन सही है/हैं?\nI. त्वरण शून्य होता है।\nII. गतिज ऊर्जा नियत रहती है।\nIII. अभिकेंद्र बल कोई कार्य नहीं करता।"
      options: [केवल II और III, केवल II, केवल I और III, केवल I और II]
      solution: दिशा बदलती रहने से केंद्र की ओर त्वरण होता है। बल गति के लंबवत है, अतः वह कार्य नहीं करता और चाल नहीं बदलती।
  - id: physics-066
    topicId: mechanics
    level: advanced
    en:
      stem: A planet has twice the Earth’s mass and twice its radius. What will a body weighing 80 N on the Earth weigh there?
      options: [40 N, 80 N, 20 N, 160 N]
      solution: Surface gravity varies as M/R², here 2/4 of the Earth’s. The weight is therefore halved to 40 N.
    hi:
      stem: एक ग्रह का द्रव्यमान और त्रिज्या दोनों पृथ्वी के दोगुने हैं। पृथ्वी पर 80 N भार वाले पिंड का भार वहाँ कितना होगा?
      options: [40 N, 80 N, 20 N, 160 N]
      solution: सतह पर गुरुत्व M/R² के समानुपाती है, जो यहाँ पृथ्वी का 2/4 है। अतः भार आधा होकर 40 N रहेगा।
  - id: physics-067
    topicId: mechanics
    level: advanced
    en:
      stem: A ball is thrown straight up at 30 m/s. What distance does it travel in the first 4 s? (g = 10 m/s², no air resistance)
      options: [50 m, 40 m, 45 m, 80 m]
      solution: It rises 45 m in 3 s and falls 5 m in the next second. The distance is 50 m, while the displacement is 40 m.
    hi:
      stem: एक गेंद 30 m/s से सीधी ऊपर फेंकी जाती है। पहले 4 s में वह कितनी दूरी तय करेगी? (g = 10 m/s², वायु प्रतिरोध नगण्य)
      options: [50 m, 40 m, 45 m, 80 m]
      solution: वह 3 s में 45 m चढ़ती है और अगले सेकंड में 5 m गिरती है। दूरी 50 m है, जबकि विस्थापन 40 m है।
  - id: physics-068
    topicId: heat-light-sound
    level: advanced
    en:
      stem: An object is 15 cm in front of a concave mirror of radius of curvature 20 cm. The image is
      options: [real and twice the size, virtual and twice the size, real and half the size, virtual and half the size]
      solution: The focal length is 10 cm, and the mirror formula puts the image 30 cm in front. It is real, inverted and 30/15 = 2 times as large.
    hi:
      stem: 20 cm वक्रता त्रिज्या के अवतल दर्पण के सामने 15 cm पर वस्तु रखी है। प्रतिबिंब होगा—
      options: [वास्तविक और दोगुना, आभासी और दोगुना, वास्तविक और आधा, आभासी और आधे आकार का]
      solution: फोकस दूरी 10 cm है और दर्पण सूत्र से प्रतिबिंब 30 cm सामने बनता है। वह वास्तविक, उलटा और 30/15 = 2 गुना होगा।
  - id: physics-069
    topicId: heat-light-sound
    level: advanced
    en:
      stem: How much heat turns 10 g of ice at 0 °C into water at 30 °C? (Latent heat 80 cal/g; specific heat of water 1 cal/g °C)
      options: [1100 cal, 800 cal, 300 cal, 2400 cal]
      solution: Melting takes 10 × 80 = 800 cal and warming takes 10 × 30 = 300 cal. The total is 1100 cal.
    hi:
      stem: 0 °C की 10 g बर्फ को 30 °C के जल में बदलने के लिए कितनी ऊष्मा चाहिए? (गुप्त ऊष्मा 80 cal/g; जल की विशिष्ट ऊष्मा 1 cal/g °C)
      options: [1100 cal, 800 cal, 300 cal, 2400 cal]
      solution: पिघलाने में 10 × 80 = 800 cal और गर्म करने में 10 × 30 = 300 cal लगती हैं। कुल ऊष्मा 1100 cal है।
  - id: physics-070
    topicId: heat-light-sound
    level: advanced
    en:
      stem: "Arrange in order of increasing wavelength.\nP. Microwaves\nQ. X-rays\nR. Ultraviolet\nS. Infrared"
      options: [Q–R–S–P, Q–S–R–P, R–Q–P–S, R–P–Q–S]
      solution: Wavelength grows from gamma rays through X-rays, ultraviolet, visible light, infrared and microwaves to radio waves. Frequency falls in the same order.
    hi:
      stem: "तरंगदैर्ध्य के बढ़ते क्रम में रखिए।\nP. सूक्ष्म तरंगें\nQ. एक्स-किरणें\nR. पराबैंगनी\nS. अवरक्त"
      options: [Q–R–S–P, Q–S–R–P, R–Q–P–S, R–P–Q–S]
      solution: तरंगदैर्ध्य का बढ़ता क्रम गामा, एक्स, पराबैंगनी, दृश्य, अवरक्त, सूक्ष्म और रेडियो तरंगें है। आवृत्ति इसी क्रम में घटती है।
  - id: physics-071
    topicId: heat-light-sound
    level: advanced
    en:
      stem: "Which of these are caused by atmospheric refraction?\nI. The twinkling of stars\nII. The Sun being seen shortly before it actually rises\nIII. The red colour of the setting Sun"
      options: [I and II only, I only, I and III only, All three]
      solution: Air of varying density bends light, causing twinkling and an early sunrise. The red sunset comes from the scattering away of blue light.
    hi:
      stem: "इनमें से किनका कारण वायुमंडलीय अपवर्तन है?\nI. तारों का टिमटिमाना\nII. वास्तविक उदय से कुछ पहले सूर्य का दिखना\nIII. डूबते सूर्य का लाल रंग"
      options: [केवल I और II, केवल I, केवल I और III, तीनों]
      solution: बदलते घनत्व की वायु प्रकाश को मोड़ती है, जिससे तारे टिमटिमाते हैं और सूर्य पहले दिखता है। लाल रंग नीले प्रकाश के प्रकीर्णन से होता है।
  - id: physics-072
    topicId: heat-light-sound
    level: advanced
    en:
      stem: A sound of frequency 500 Hz and wavelength 68 cm returns from a cliff 3 s after it is made. How far is the cliff?
      options: [510 m, 1020 m, 340 m, 255 m]
      solution: The speed is 500 × 0.68 = 340 m/s. The sound goes and returns, so the distance is 340 × 3/2 = 510 m.
    hi:
      stem: 500 Hz आवृत्ति और 68 cm तरंगदैर्ध्य की ध्वनि एक चट्टान से टकराकर 3 s में लौटती है। चट्टान कितनी दूर है?
      options: [510 m, 1020 m, 340 m, 255 m]
      solution: चाल 500 × 0.68 = 340 m/s है। ध्वनि जाकर लौटती है, अतः दूरी 340 × 3/2 = 510 m है।
  - id: physics-073
    topicId: heat-light-sound
    level: advanced
    en:
      stem: "Which statements are correct?\nI. A hole in a metal plate widens when the plate is heated.\nII. A good absorber of heat radiation is also a good emitter.\nIII. Water has a higher specific heat than sand."
      options: [All three, I and II only, I and III only, II and III only]
      solution: A hole expands like the metal around it, and good absorbers are good emitters (Kirchhoff’s law). Water’s high specific heat is the cause of sea breezes.
    hi:
      stem: "कौन-से कथन सही हैं?\nI. धातु की प्लेट गर्म करने पर उसका छेद बड़ा होता है।\nII. ऊष्मा विकिरण का अच्छा अवशोषक अच्छा उत्सर्जक भी होता है।\nIII. जल की विशिष्ट ऊष्मा रेत से अधिक है।"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: छेद आसपास की धातु की तरह फैलता है और अच्छे अवशोषक अच्छे उत्सर्जक होते हैं (किरचॉफ का नियम)। जल की अधिक विशिष्ट ऊष्मा से ही समुद्र समीर चलती है।
  - id: physics-074
    topicId: heat-light-sound
    level: advanced
    en:
      stem: The refractive indices of water and glass are 4/3 and 3/2. What is the ratio of the speed of light in water to that in glass?
      options: ["9 : 8", "8 : 9", "2 : 1", "1 : 2"]
      solution: Speed is inversely proportional to refractive index. The ratio is (3/2) ÷ (4/3) = 9/8.
    hi:
      stem: जल और काँच के अपवर्तनांक 4/3 और 3/2 हैं। जल तथा काँच में प्रकाश की चालों का अनुपात क्या है?
      options: ["9 : 8", "8 : 9", "2 : 1", "1 : 2"]
      solution: चाल अपवर्तनांक के व्युत्क्रमानुपाती होती है। अनुपात (3/2) ÷ (4/3) = 9/8 है।
  - id: physics-075
    topicId: electricity
    level: advanced
    en:
      stem: Resistors of 6 Ω and 3 Ω in parallel are joined in series with 4 Ω across 18 V. What current flows in the 6 Ω resistor?
      options: [1 A, 2 A, 3 A, 1.5 A]
      solution: The parallel pair is 2 Ω, so the total current is 18/6 = 3 A. The pair has 6 V across it, which drives 1 A through 6 Ω.
    hi:
      stem: समांतर जुड़े 6 Ω और 3 Ω के प्रतिरोध 4 Ω के साथ श्रेणी में 18 V से जुड़े हैं। 6 Ω में कितनी धारा बहेगी?
      options: [1 A, 2 A, 3 A, 1.5 A]
      solution: समांतर युग्म 2 Ω का है, अतः कुल धारा 18/6 = 3 A है। युग्म पर 6 V है, जिससे 6 Ω में 1 A बहती है।
  - id: physics-076
    topicId: electricity
    level: advanced
    en:
      stem: A heater rated 220 V, 1000 W is run on 110 V. If its resistance is unchanged, what power does it draw?
      options: [250 W, 500 W, 750 W, 2000 W]
      solution: At fixed resistance, power is V²/R. Half the voltage gives a quarter of the power, 250 W.
    hi:
      stem: 220 V, 1000 W का हीटर 110 V पर चलाया जाता है। प्रतिरोध अपरिवर्तित रहे तो वह कितनी शक्ति लेगा?
      options: [250 W, 500 W, 750 W, 2000 W]
      solution: नियत प्रतिरोध पर शक्ति V²/R होती है। वोल्टता आधी होने पर शक्ति चौथाई अर्थात 250 W रहती है।
  - id: physics-077
    topicId: electricity
    level: advanced
    en:
      stem: Five 60 W fans run 10 hours a day and a 1500 W geyser runs 2 hours a day. What is the cost for 30 days at ₹5 a unit?
      options: [₹900, ₹540, ₹450, ₹1800]
      solution: The fans use 3 kWh a day and the geyser 3 kWh. That makes 180 units in 30 days, costing ₹900.
    hi:
      stem: 60 W के पाँच पंखे रोज 10 घंटे और 1500 W का गीजर रोज 2 घंटे चलता है। ₹5 प्रति यूनिट की दर से 30 दिन का व्यय कितना होगा?
      options: [₹900, ₹540, ₹450, ₹1800]
      solution: पंखे रोज 3 kWh और गीजर 3 kWh लेता है। 30 दिन में 180 यूनिट हुईं, जिनका मूल्य ₹900 है।
  - id: physics-078
    topicId: electricity
    level: advanced
    en:
      stem: "Which of these statements about an ideal step-up transformer is or are correct?\nI. Its secondary has more turns than its primary.\nII. It raises the frequency of the supply.\nIII. Its output current is more than its input current."
      options: [I only, I and III only, II and III only, I and II only]
      solution: More secondary turns raise the voltage, and the current falls because power is conserved. The frequency does not change.
    hi:
      stem: "आदर्श उच्चायी ट्रांसफॉर्मर के बारे में कौन-सा/से कथन सही है/हैं?\nI. द्वितीयक में प्राथमिक से अधिक फेरे होते हैं।\nII. यह आपूर्ति की आवृत्ति बढ़ाता है।\nIII. निर्गत धारा निवेशी धारा से अधिक होती है।"
      options: [केवल I, केवल I और III, केवल II और III, केवल I और II]
      solution: द्वितीयक के अधिक फेरे वोल्टता बढ़ाते हैं और शक्ति संरक्षित रहने से धारा घटती है। आवृत्ति नहीं बदलती।
  - id: physics-079
    topicId: electricity
    level: advanced
    en:
      stem: "Which of these statements about magnetic field lines is or are correct?\nI. They form closed loops.\nII. Inside a bar magnet they run from the south pole to the north pole.\nIII. Inside a long current-carrying solenoid they are parallel."
      options: [All three, I and III only, I and II only, III only]
      solution: The lines close on themselves, running north to south outside a magnet and south to north inside. The field in a long solenoid is uniform.
    hi:
      stem: "चुंबकीय क्षेत्र रेखाओं के बारे में कौन-सा/से कथन सही है/हैं?\nI. ये बंद वक्र बनाती हैं।\nII. छड़ चुंबक के भीतर ये दक्षिणी से उत्तरी ध्रुव की ओर होती हैं।\nIII. लंबी धारावाही परिनालिका के भीतर ये समांतर होती हैं।"
      options: [तीनों, केवल I और III, केवल I और II, केवल III]
      solution: ये बंद वक्र चुंबक के बाहर उत्तर से दक्षिण और भीतर दक्षिण से उत्तर की ओर होते हैं। लंबी परिनालिका में क्षेत्र एकसमान होता है।
  - id: physics-080
    topicId: electricity
    level: advanced
    en:
      stem: Filament bulbs of 40 W and 100 W, both rated 220 V, are joined in series across 220 V. Which is true?
      options: [The 40 W bulb uses more power, The 100 W bulb uses more power, The 100 W bulb carries more current, Both bulbs use the same power]
      solution: The 40 W bulb has the higher resistance. The current is the same in series, so I²R is greater for it and it glows brighter.
    hi:
      stem: 220 V के लिए बने 40 W और 100 W के तंतु बल्ब श्रेणी में 220 V से जोड़े गए हैं। कौन-सा कथन सही है?
      options: [40 W का बल्ब अधिक शक्ति लेगा, 100 W का बल्ब अधिक शक्ति लेगा, 100 W के बल्ब में अधिक धारा बहेगी, दोनों बल्ब समान शक्ति लेंगे]
      solution: 40 W के बल्ब का प्रतिरोध अधिक है। श्रेणी में धारा समान रहती है, अतः उसमें I²R अधिक होगा और वह अधिक चमकेगा।
  - id: physics-081
    topicId: heat-light-sound
    level: easy
    reserved: true
    en:
      stem: Which colour of visible light has the longest wavelength?
      options: [Red, Violet, Green, Yellow]
      solution: Red lies at the long-wave end of the spectrum and is scattered least. That is why danger signals are red.
    hi:
      stem: दृश्य प्रकाश के किस रंग की तरंगदैर्ध्य सबसे अधिक है?
      options: [लाल, बैंगनी, हरा, पीला]
      solution: लाल रंग स्पेक्ट्रम के दीर्घ तरंग वाले सिरे पर है और इसका प्रकीर्णन सबसे कम होता है। इसीलिए खतरे के संकेत लाल होते हैं।
  - id: physics-082
    topicId: mechanics
    level: medium
    reserved: true
    en:
      stem: Oil rises in the wick of a lamp because of
      options: [capillary action, high viscosity, convection currents, osmotic pressure]
      solution: The gaps between the threads act as fine tubes that draw the oil up. Blotting paper soaks up ink in the same way.
    hi:
      stem: दीपक की बत्ती में तेल किस कारण ऊपर चढ़ता है?
      options: [केशिका क्रिया, अधिक श्यानता, संवहन धाराएँ, परासरण दाब]
      solution: धागों के बीच के स्थान महीन नलियों की तरह तेल को ऊपर खींचते हैं। सोख्ता कागज भी इसी तरह स्याही सोखता है।
  - id: physics-083
    topicId: electricity
    level: medium
    reserved: true
    en:
      stem: Which material is best for the core of an electromagnet?
      options: [Soft iron, Hard steel, Brass, Aluminium]
      solution: Soft iron magnetises strongly and loses its magnetism when the current stops. Steel retains it and suits permanent magnets.
    hi:
      stem: विद्युत चुंबक के क्रोड के लिए कौन-सा पदार्थ सर्वोत्तम है?
      options: [नर्म लोहा, कठोर इस्पात, पीतल, ऐलुमिनियम]
      solution: नर्म लोहा प्रबल चुंबक बनता है और धारा रुकते ही चुंबकत्व खो देता है। इस्पात स्थायी चुंबक के लिए उपयुक्त है।
  - id: physics-084
    topicId: heat-light-sound
    level: medium
    reserved: true
    en:
      stem: In which medium does sound travel fastest?
      options: [Steel, Water, Air, Hydrogen]
      solution: Sound is fastest in stiff solids, slower in liquids and slowest in gases. An approaching train is thus heard first through the rails.
    hi:
      stem: ध्वनि की चाल किस माध्यम में सबसे अधिक होती है?
      options: [इस्पात, जल, वायु, हाइड्रोजन]
      solution: ध्वनि कठोर ठोसों में सबसे तेज, द्रवों में उससे धीमी और गैसों में सबसे धीमी चलती है। इसीलिए आती रेलगाड़ी पहले पटरी से सुनाई देती है।
  - id: physics-085
    topicId: mechanics
    level: hard
    reserved: true
    en:
      stem: A strong wind can lift a tin roof off a closed house. Which principle explains this?
      options: [Bernoulli’s principle, Archimedes’ principle, Huygens’ principle, Le Chatelier’s principle]
      solution: Fast air above the roof has lower pressure than the still air inside. The difference pushes the roof up.
    hi:
      stem: तेज आँधी बंद घर की टिन की छत उड़ा सकती है। इसे कौन-सा सिद्धांत समझाता है?
      options: [बर्नूली का सिद्धांत, आर्किमिडीज का सिद्धांत, हाइगेंस का सिद्धांत, ला-शातेलिए का सिद्धांत]
      solution: छत के ऊपर तेज बहती वायु का दाब भीतर की स्थिर वायु से कम होता है। यही अंतर छत को ऊपर धकेलता है।
