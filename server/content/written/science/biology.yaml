id: biology
subjectId: science
title:
  en: Biology
  hi: जीव विज्ञान
topics:
  - id: cells-plants-animals
    title:
      en: Cells, plants and animals
      hi: कोशिका, पादप एवं जंतु
  - id: human-body
    title:
      en: Human body
      hi: मानव शरीर
  - id: health-and-heredity
    title:
      en: Health and heredity
      hi: स्वास्थ्य एवं आनुवंशिकता
questions:
  - id: biology-001
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Which organelle is called the powerhouse of the cell?
      options: [Mitochondrion, Ribosome, Golgi apparatus, Endoplasmic reticulum]
      solution: Mitochondria release energy from food and store it as ATP. Active cells such as muscle cells have many of them.
    hi:
      stem: किस कोशिकांग को कोशिका का बिजलीघर कहते हैं?
      options: [माइटोकॉन्ड्रिया, राइबोसोम, गॉल्जी उपकरण, अंतर्द्रव्यी जालिका]
      solution: माइटोकॉन्ड्रिया भोजन से ऊर्जा मुक्त कर ATP में संचित करते हैं। पेशी जैसी सक्रिय कोशिकाओं में ये अधिक होते हैं।
  - id: biology-002
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Which tissue carries water from the roots to the leaves?
      options: [Xylem, Phloem, Cambium, Epidermis]
      solution: Xylem carries water and minerals upward. Phloem carries the food made in the leaves.
    hi:
      stem: कौन-सा ऊतक जड़ों से पत्तियों तक जल पहुँचाता है?
      options: [जाइलम, फ्लोएम, कैंबियम, बाह्यत्वचा]
      solution: जाइलम जल और खनिज ऊपर ले जाता है। फ्लोएम पत्तियों में बने भोजन का परिवहन करता है।
  - id: biology-003
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Which of these is a mammal?
      options: [Whale, Shark, Penguin, Crocodile]
      solution: A whale breathes with lungs and suckles its young. The shark is a fish.
    hi:
      stem: निम्नलिखित में से कौन स्तनधारी है?
      options: [व्हेल, शार्क, पेंग्विन, मगरमच्छ]
      solution: व्हेल फेफड़ों से साँस लेती है और बच्चों को दूध पिलाती है। शार्क मछली है।
  - id: biology-004
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Which gas do green plants release in photosynthesis?
      options: [Oxygen, Nitrogen, Hydrogen, Carbon dioxide]
      solution: Plants use light to make sugar from carbon dioxide and water. The oxygen released comes from the water.
    hi:
      stem: प्रकाश संश्लेषण में हरे पौधे कौन-सी गैस छोड़ते हैं?
      options: [ऑक्सीजन, नाइट्रोजन, हाइड्रोजन, कार्बन डाइऑक्साइड]
      solution: पौधे प्रकाश की सहायता से कार्बन डाइऑक्साइड और जल से शर्करा बनाते हैं। मुक्त ऑक्सीजन जल से आती है।
  - id: biology-005
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Which structure is in a plant cell but not in an animal cell?
      options: [Cell wall, Nucleus, Cytoplasm, Cell membrane]
      solution: A cellulose wall outside the membrane makes plant cells rigid. The other three occur in both kinds of cell.
    hi:
      stem: कौन-सी संरचना पादप कोशिका में होती है, पर जंतु कोशिका में नहीं?
      options: [कोशिका भित्ति, केंद्रक, कोशिका द्रव्य, कोशिका झिल्ली]
      solution: झिल्ली के बाहर सेलुलोस की भित्ति पादप कोशिका को दृढ़ बनाती है। शेष तीनों दोनों प्रकार की कोशिकाओं में होते हैं।
  - id: biology-006
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Pollen is produced in which part of a flower?
      options: [Anther, Stigma, Ovary, Receptacle]
      solution: The anther is the tip of the stamen, the male part. Pollination carries pollen to the stigma.
    hi:
      stem: परागकण पुष्प के किस भाग में बनते हैं?
      options: [परागकोश, वर्तिकाग्र, अंडाशय, पुष्पासन]
      solution: परागकोश नर भाग पुंकेसर का सिरा है। परागण में परागकण वर्तिकाग्र तक पहुँचते हैं।
  - id: biology-007
    topicId: cells-plants-animals
    level: easy
    en:
      stem: Amoeba captures its food with
      options: [pseudopodia, cilia, tentacles, long flagella]
      solution: These temporary finger-like extensions surround the food and form a food vacuole. Paramecium uses cilia.
    hi:
      stem: अमीबा अपना भोजन किससे पकड़ता है?
      options: [पादाभ, पक्ष्माभ, स्पर्शक, कशाभिका]
      solution: ये अस्थायी अंगुली जैसे प्रवर्ध भोजन को घेरकर खाद्य रिक्तिका बनाते हैं। पैरामीशियम पक्ष्माभों का उपयोग करता है।
  - id: biology-008
    topicId: human-body
    level: easy
    en:
      stem: How many chambers does the human heart have?
      options: [Four, Three, Two, Five]
      solution: Two atria and two ventricles keep oxygen-rich and oxygen-poor blood apart. A frog’s heart has three chambers.
    hi:
      stem: मानव हृदय में कितने कक्ष होते हैं?
      options: [चार, तीन, दो, पाँच]
      solution: दो अलिंद और दो निलय ऑक्सीजनित और विऑक्सीजनित रक्त को अलग रखते हैं। मेंढक के हृदय में तीन कक्ष होते हैं।
  - id: biology-009
    topicId: human-body
    level: easy
    en:
      stem: Which is the longest bone in the human body?
      options: [Femur, Tibia, Humerus, Fibula]
      solution: The femur is the thigh bone. The smallest bone is the stapes in the middle ear.
    hi:
      stem: मानव शरीर की सबसे लंबी हड्डी कौन-सी है?
      options: [फीमर, टिबिया, ह्यूमरस, फिबुला]
      solution: फीमर जाँघ की हड्डी है। सबसे छोटी हड्डी मध्य कर्ण की स्टेपीज है।
  - id: biology-010
    topicId: human-body
    level: easy
    en:
      stem: Which is the largest gland in the human body?
      options: [Liver, Pancreas, Thyroid, Pituitary]
      solution: The liver makes bile and stores glycogen. The pituitary is tiny but controls many other glands.
    hi:
      stem: मानव शरीर की सबसे बड़ी ग्रंथि कौन-सी है?
      options: [यकृत, अग्न्याशय, थायरॉइड, पीयूष]
      solution: यकृत पित्त बनाता है और ग्लाइकोजन संचित करता है। पीयूष छोटी है, पर कई अन्य ग्रंथियों को नियंत्रित करती है।
  - id: biology-011
    topicId: human-body
    level: easy
    en:
      stem: Which component of blood helps it to clot?
      options: [Platelets, Red cells, Lymphocytes, Neutrophils]
      solution: Platelets plug a wound and start the clot. Their count often falls in dengue.
    hi:
      stem: रक्त का कौन-सा घटक थक्का बनाने में सहायक है?
      options: [प्लेटलेट, लाल कणिकाएँ, लिंफोसाइट, न्यूट्रोफिल]
      solution: प्लेटलेट घाव को बंद कर थक्का बनना आरंभ करती हैं। डेंगू में इनकी संख्या प्रायः घट जाती है।
  - id: biology-012
    topicId: human-body
    level: easy
    en:
      stem: What is the filtering unit of the kidney called?
      options: [Nephron, Neuron, Alveolus, Bronchiole]
      solution: Each kidney has about a million nephrons, which form urine. A neuron is a nerve cell.
    hi:
      stem: वृक्क की निस्यंदन इकाई क्या कहलाती है?
      options: [नेफ्रॉन, न्यूरॉन, कूपिका, श्वसनिका]
      solution: हर वृक्क में लगभग दस लाख नेफ्रॉन मूत्र बनाते हैं। न्यूरॉन तंत्रिका कोशिका है।
  - id: biology-013
    topicId: human-body
    level: easy
    en:
      stem: Which metal is part of haemoglobin?
      options: [Iron, Copper, Zinc, Magnesium]
      solution: The iron in haemoglobin binds oxygen in the lungs. Too little iron in the diet causes anaemia.
    hi:
      stem: हीमोग्लोबिन में कौन-सी धातु होती है?
      options: [लोहा, ताँबा, जस्ता, मैग्नीशियम]
      solution: हीमोग्लोबिन का लोहा फेफड़ों में ऑक्सीजन को बाँधता है। आहार में लोहे की कमी से रक्ताल्पता होती है।
  - id: biology-014
    topicId: human-body
    level: easy
    en:
      stem: Which is the hardest substance in the human body?
      options: [Tooth enamel, Thigh bone, Dentine, Nail keratin]
      solution: Enamel is almost wholly a calcium phosphate mineral. Acid from mouth bacteria can still dissolve it.
    hi:
      stem: मानव शरीर का सबसे कठोर पदार्थ कौन-सा है?
      options: [दाँत का इनैमल, जाँघ की हड्डी, डेंटीन, नाखून का केरेटिन]
      solution: इनैमल लगभग पूरा कैल्सियम फॉस्फेट खनिज से बना है। फिर भी मुँह के जीवाणुओं का अम्ल इसे गला सकता है।
  - id: biology-015
    topicId: health-and-heredity
    level: easy
    en:
      stem: Night blindness is caused by a lack of
      options: [vitamin A, vitamin C, vitamin D, vitamin K]
      solution: Vitamin A is needed to make the pigment for seeing in dim light. Carrots and papaya are good sources.
    hi:
      stem: रतौंधी किसकी कमी से होती है?
      options: [विटामिन A, विटामिन C, विटामिन D, विटामिन K]
      solution: मंद प्रकाश में देखने वाला वर्णक विटामिन A से बनता है। गाजर और पपीता इसके अच्छे स्रोत हैं।
  - id: biology-016
    topicId: health-and-heredity
    level: easy
    en:
      stem: Malaria is spread by the bite of the
      options: [female Anopheles, male Anopheles, female Aedes, female Culex]
      solution: The female Anopheles passes on Plasmodium while feeding on blood. Male mosquitoes feed on plant juices.
    hi:
      stem: मलेरिया किसके काटने से फैलता है?
      options: [मादा ऐनोफेलीज, नर ऐनोफेलीज, मादा एडीज, मादा क्यूलेक्स]
      solution: मादा ऐनोफेलीज रक्त चूसते समय प्लाज्मोडियम पहुँचाती है। नर मच्छर पौधों का रस पीते हैं।
  - id: biology-017
    topicId: health-and-heredity
    level: easy
    en:
      stem: Goitre is commonly caused by a lack of
      options: [iodine, calcium, sodium, phosphorus]
      solution: Without iodine the thyroid cannot make enough thyroxine, and it swells. Iodised salt prevents this.
    hi:
      stem: घेंघा रोग सामान्यतः किसकी कमी से होता है?
      options: [आयोडीन, कैल्सियम, सोडियम, फॉस्फोरस]
      solution: आयोडीन के बिना थायरॉइड पर्याप्त थायरॉक्सिन नहीं बना पाती और फूल जाती है। आयोडीन युक्त नमक इससे बचाता है।
  - id: biology-018
    topicId: health-and-heredity
    level: easy
    en:
      stem: Who is called the father of genetics?
      options: [Gregor Mendel, Charles Darwin, Louis Pasteur, Carolus Linnaeus]
      solution: Mendel worked out the laws of inheritance by crossing plants. Darwin is known for natural selection.
    hi:
      stem: आनुवंशिकी का जनक किसे कहा जाता है?
      options: [ग्रेगर मेंडल, चार्ल्स डार्विन, लुई पाश्चर, कैरोलस लीनियस]
      solution: मेंडल ने पौधों के संकरण से वंशागति के नियम दिए। डार्विन प्राकृतिक चयन के लिए जाने जाते हैं।
  - id: biology-019
    topicId: health-and-heredity
    level: easy
    en:
      stem: Who discovered penicillin?
      options: [Alexander Fleming, Edward Jenner, Robert Koch, Antonie van Leeuwenhoek]
      solution: In 1928 Fleming saw a mould killing bacteria in a culture dish. Jenner developed the smallpox vaccine.
    hi:
      stem: पेनिसिलिन की खोज किसने की?
      options: [अलेक्जेंडर फ्लेमिंग, एडवर्ड जेनर, रॉबर्ट कोच, एंटोनी वान ल्यूवेनहॉक]
      solution: 1928 में फ्लेमिंग ने एक फफूँद को जीवाणु नष्ट करते देखा। जेनर ने चेचक का टीका विकसित किया।
  - id: biology-020
    topicId: health-and-heredity
    level: easy
    en:
      stem: Which vitamin does the skin make in sunlight?
      options: [Vitamin D, Vitamin A, Vitamin C, Vitamin E]
      solution: Vitamin D helps the body absorb calcium. Its lack causes rickets in children.
    hi:
      stem: धूप में त्वचा कौन-सा विटामिन बनाती है?
      options: [विटामिन D, विटामिन A, विटामिन C, विटामिन E]
      solution: विटामिन D कैल्सियम के अवशोषण में सहायक है। इसकी कमी से बच्चों में रिकेट्स होता है।
  - id: biology-021
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Which organelles are called the suicide bags of the cell?
      options: [Lysosomes, Ribosomes, Centrosomes, Chromoplasts]
      solution: Their enzymes digest waste and can digest the damaged cell itself. Ribosomes make proteins.
    hi:
      stem: किस कोशिकांग को कोशिका की आत्मघाती थैली कहते हैं?
      options: [लाइसोसोम, राइबोसोम, सेंट्रोसोम, क्रोमोप्लास्ट]
      solution: इसके एंजाइम अपशिष्ट को और क्षतिग्रस्त होने पर स्वयं कोशिका को पचा देते हैं। राइबोसोम प्रोटीन बनाते हैं।
  - id: biology-022
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Which plant hormone ripens fruit?
      options: [Ethylene, Auxin, Cytokinin, Gibberellin]
      solution: Ethylene is a gas, so one ripe fruit hastens the ripening of others nearby. Cytokinin promotes cell division.
    hi:
      stem: कौन-सा पादप हॉर्मोन फलों को पकाता है?
      options: [एथिलीन, ऑक्सिन, साइटोकाइनिन, जिबरेलिन]
      solution: एथिलीन गैस है, इसलिए एक पका फल पास के फलों को भी जल्दी पका देता है। साइटोकाइनिन कोशिका विभाजन बढ़ाता है।
  - id: biology-023
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Which plants are called the amphibians of the plant kingdom?
      options: [Bryophytes, Pteridophytes, Gymnosperms, Angiosperms]
      solution: Mosses and liverworts live on land but need water for fertilisation. They have no true vascular tissue.
    hi:
      stem: किन्हें पादप जगत का उभयचर कहा जाता है?
      options: [ब्रायोफाइट, टेरिडोफाइट, अनावृतबीजी, आवृतबीजी]
      solution: मॉस और लिवरवर्ट स्थल पर उगते हैं, पर निषेचन के लिए उन्हें जल चाहिए। इनमें वास्तविक संवहन ऊतक नहीं होता।
  - id: biology-024
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Which is the largest phylum of animals by number of species?
      options: [Arthropoda, Mollusca, Chordata, Echinodermata]
      solution: It includes insects, spiders and crabs, all with jointed legs. Mollusca comes second.
    hi:
      stem: प्रजातियों की संख्या के आधार पर सबसे बड़ा जंतु संघ कौन-सा है?
      options: [आर्थ्रोपोडा, मोलस्का, कॉर्डेटा, इकाइनोडर्मेटा]
      solution: इसमें संधियुक्त पैरों वाले कीट, मकड़ी और केकड़े आते हैं। मोलस्का दूसरे स्थान पर है।
  - id: biology-025
    topicId: cells-plants-animals
    level: medium
    en:
      stem: After fertilisation, the ovule of a flower becomes the
      options: [seed, fruit, embryo sac, fruit wall]
      solution: The ovule hardens into a seed with the embryo inside. The ovary around it becomes the fruit.
    hi:
      stem: निषेचन के बाद पुष्प का बीजांड किसमें बदलता है?
      options: [बीज, फल, भ्रूणकोष, फलभित्ति]
      solution: बीजांड कठोर होकर बीज बनता है, जिसमें भ्रूण रहता है। उसे घेरने वाला अंडाशय फल बनता है।
  - id: biology-026
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Hydra usually reproduces asexually by
      options: [budding, binary fission, spore formation, multiple fission]
      solution: A small outgrowth develops into a new Hydra and then detaches. Yeast also buds.
    hi:
      stem: हाइड्रा में अलैंगिक जनन सामान्यतः किस विधि से होता है?
      options: [मुकुलन, द्विखंडन, बीजाणु निर्माण, बहुखंडन]
      solution: शरीर पर निकला छोटा उभार नया हाइड्रा बनकर अलग हो जाता है। यीस्ट में भी मुकुलन होता है।
  - id: biology-027
    topicId: cells-plants-animals
    level: medium
    en:
      stem: Raisins swell in plain water because of
      options: [osmosis, plasmolysis, transpiration, active transport]
      solution: Water moves through the cell membranes towards the more concentrated sap. In strong syrup, cells lose water instead.
    hi:
      stem: सादे जल में किशमिश किस कारण फूल जाती है?
      options: [परासरण, जीवद्रव्यकुंचन, वाष्पोत्सर्जन, सक्रिय परिवहन]
      solution: जल कोशिका झिल्ली से होकर अधिक सांद्र रस की ओर जाता है। गाढ़ी चाशनी में कोशिकाएँ उलटे जल खो देती हैं।
  - id: biology-028
    topicId: human-body
    level: medium
    en:
      stem: Which part of the brain maintains posture and balance?
      options: [Cerebellum, Cerebrum, Hypothalamus, Medulla oblongata]
      solution: The cerebellum coordinates precise movements such as cycling. The medulla controls involuntary actions such as vomiting.
    hi:
      stem: मस्तिष्क का कौन-सा भाग शरीर की मुद्रा और संतुलन बनाए रखता है?
      options: [अनुमस्तिष्क, प्रमस्तिष्क, हाइपोथैलेमस, मेडुला ऑब्लांगेटा]
      solution: अनुमस्तिष्क साइकिल चलाने जैसी सूक्ष्म गतियों का समन्वय करता है। मेडुला वमन जैसी अनैच्छिक क्रियाएँ नियंत्रित करता है।
  - id: biology-029
    topicId: human-body
    level: medium
    en:
      stem: Insulin is secreted by the
      options: [pancreas, liver, adrenal gland, thyroid gland]
      solution: Beta cells in the islets of Langerhans make insulin, which lowers blood sugar. Its lack causes diabetes mellitus.
    hi:
      stem: इंसुलिन का स्राव कहाँ से होता है?
      options: [अग्न्याशय, यकृत, अधिवृक्क ग्रंथि, थायरॉइड ग्रंथि]
      solution: लैंगरहैंस द्वीपिकाओं की बीटा कोशिकाएँ इंसुलिन बनाती हैं, जो रक्त शर्करा घटाता है। इसकी कमी से मधुमेह होता है।
  - id: biology-030
    topicId: human-body
    level: medium
    en:
      stem: Which enzyme in saliva begins the digestion of starch?
      options: [Amylase, Pepsin, Trypsin, Nuclease]
      solution: Salivary amylase, or ptyalin, breaks starch into sugar. That is why roti tastes sweet when chewed for long.
    hi:
      stem: लार का कौन-सा एंजाइम स्टार्च का पाचन आरंभ करता है?
      options: [एमाइलेज, पेप्सिन, ट्रिप्सिन, न्यूक्लिएज]
      solution: लार का एमाइलेज (टायलिन) स्टार्च को शर्करा में तोड़ता है। इसीलिए देर तक चबाने पर रोटी मीठी लगती है।
  - id: biology-031
    topicId: human-body
    level: medium
    en:
      stem: Which tissue joins a muscle to a bone?
      options: [Tendon, Ligament, Cartilage, Areolar tissue]
      solution: Tendons are strong cords with little stretch. Ligaments join bone to bone.
    hi:
      stem: कौन-सा ऊतक पेशी को हड्डी से जोड़ता है?
      options: [कंडरा, स्नायु (लिगामेंट), उपास्थि, एरिओलर ऊतक]
      solution: कंडरा मजबूत और कम लचीली होती है। स्नायु हड्डी को हड्डी से जोड़ता है।
  - id: biology-032
    topicId: human-body
    level: medium
    en:
      stem: Which blood group is the universal donor of red cells?
      options: [O negative, O positive, AB negative, AB positive]
      solution: These red cells lack the A, B and Rh(D) antigens. AB positive is the universal recipient.
    hi:
      stem: कौन-सा रक्त समूह लाल कणिकाओं का सर्वदाता है?
      options: [O नेगेटिव, O पॉजिटिव, AB नेगेटिव, AB पॉजिटिव]
      solution: इसकी लाल कणिकाओं पर A, B और Rh(D) प्रतिजन नहीं होते। AB पॉजिटिव सर्वग्राही है।
  - id: biology-033
    topicId: human-body
    level: medium
    en:
      stem: Which part of the eye is usually transplanted after eye donation?
      options: [Cornea, Retina, Iris, Optic nerve]
      solution: A clear donor cornea replaces a clouded one. It has no blood vessels, so rejection is uncommon.
    hi:
      stem: नेत्रदान के बाद आँख का कौन-सा भाग सामान्यतः प्रत्यारोपित किया जाता है?
      options: [कॉर्निया, रेटिना, परितारिका, दृक् तंत्रिका]
      solution: धुँधले कॉर्निया की जगह दाता का पारदर्शी कॉर्निया लगाते हैं। इसमें रक्त वाहिकाएँ नहीं होतीं, अतः शरीर इसे कम ही अस्वीकार करता है।
  - id: biology-034
    topicId: human-body
    level: medium
    en:
      stem: In humans, fertilisation normally takes place in the
      options: [fallopian tube, uterus, ovary, cervix of the uterus]
      solution: The sperm meets the egg in the oviduct. The embryo then moves down and implants in the uterus.
    hi:
      stem: मनुष्य में निषेचन सामान्यतः कहाँ होता है?
      options: [अंडवाहिनी, गर्भाशय, अंडाशय, गर्भाशय ग्रीवा]
      solution: शुक्राणु अंडाणु से फैलोपियन नली में मिलता है। फिर भ्रूण नीचे आकर गर्भाशय में रोपित होता है।
  - id: biology-035
    topicId: health-and-heredity
    level: medium
    en:
      stem: The BCG vaccine protects against
      options: [tuberculosis, typhoid, whooping cough, diphtheria]
      solution: BCG stands for Bacillus Calmette–Guérin. It is given at birth and guards children against severe TB.
    hi:
      stem: BCG का टीका किस रोग से बचाता है?
      options: [क्षय रोग, टाइफाइड, काली खाँसी, डिप्थीरिया]
      solution: BCG का पूरा नाम बैसिलस कैलमेट–गुएरिन है। जन्म पर लगने वाला यह टीका बच्चों को गंभीर टीबी से बचाता है।
  - id: biology-036
    topicId: health-and-heredity
    level: medium
    en:
      stem: How many chromosomes are in a normal human skin cell?
      options: [46, 23, 44, 48]
      solution: Body cells have 23 pairs, one pair being the sex chromosomes. Sperm and eggs have half the number.
    hi:
      stem: मनुष्य की सामान्य त्वचा कोशिका में कितने गुणसूत्र होते हैं?
      options: [46, 23, 44, 48]
      solution: कायिक कोशिकाओं में 23 जोड़े होते हैं, जिनमें एक जोड़ा लिंग गुणसूत्रों का है। शुक्राणु और अंडाणु में संख्या आधी होती है।
  - id: biology-037
    topicId: health-and-heredity
    level: medium
    en:
      stem: Beriberi is caused by a lack of
      options: [thiamine, riboflavin, niacin, ascorbic acid]
      solution: Thiamine is vitamin B₁, much of which is lost when rice is polished. A lack of niacin causes pellagra.
    hi:
      stem: बेरी-बेरी किसकी कमी से होता है?
      options: [थायमिन, राइबोफ्लेविन, नियासिन, ऐस्कॉर्बिक अम्ल]
      solution: थायमिन विटामिन B₁ है, जो चावल पॉलिश करने पर काफी नष्ट हो जाता है। नियासिन की कमी से पेलाग्रा होता है।
  - id: biology-038
    topicId: health-and-heredity
    level: medium
    en:
      stem: Which disease is caused by a virus?
      options: [Rabies, Cholera, Tetanus, Leprosy]
      solution: The rabies virus spreads through animal bites and attacks the nervous system. The other three are bacterial.
    hi:
      stem: कौन-सा रोग विषाणु से होता है?
      options: [रेबीज, हैजा, टिटनेस, कुष्ठ रोग]
      solution: रेबीज का विषाणु पशु के काटने से फैलता है और तंत्रिका तंत्र पर आक्रमण करता है। शेष तीनों जीवाणु जनित हैं।
  - id: biology-039
    topicId: health-and-heredity
    level: medium
    en:
      stem: Kwashiorkor in children is linked to a diet very poor in
      options: [protein, fat, roughage, carbohydrate]
      solution: Its signs include a swollen belly and feet and discoloured hair. Marasmus comes from an overall lack of food energy.
    hi:
      stem: बच्चों में क्वाशियोरकर आहार में किसकी भारी कमी से जुड़ा है?
      options: [प्रोटीन, वसा, रुक्षांश, कार्बोहाइड्रेट]
      solution: इसमें पेट और पैर सूजते हैं और बालों का रंग बदलता है। मरास्मस कुल आहार ऊर्जा की कमी से होता है।
  - id: biology-040
    topicId: health-and-heredity
    level: medium
    en:
      stem: The Widal test is used to detect
      options: [typhoid, malaria, dengue, tuberculosis]
      solution: It looks for antibodies against Salmonella Typhi in the blood. The disease spreads through unclean food and water.
    hi:
      stem: विडाल परीक्षण किस रोग की जाँच के लिए होता है?
      options: [टाइफाइड, मलेरिया, डेंगू, क्षय रोग]
      solution: इसमें रक्त में साल्मोनेला टाइफी के विरुद्ध प्रतिरक्षी खोजे जाते हैं। यह रोग दूषित भोजन और जल से फैलता है।
  - id: biology-041
    topicId: cells-plants-animals
    level: hard
    en:
      stem: The husk of a coconut is made of which tissue?
      options: [Sclerenchyma, Collenchyma, Parenchyma, Apical meristem]
      solution: Its dead cells have walls thickened with lignin, which makes coir tough. Collenchyma is living and flexible.
    hi:
      stem: नारियल का रेशेदार छिलका किस ऊतक का बना होता है?
      options: [दृढ़ोतक, स्थूलकोणोतक, मृदूतक, शीर्षस्थ विभज्योतक]
      solution: इसकी मृत कोशिकाओं की भित्ति लिग्निन से मोटी होती है, जिससे रेशे मजबूत होते हैं। स्थूलकोणोतक जीवित और लचीला होता है।
  - id: biology-042
    topicId: cells-plants-animals
    level: hard
    en:
      stem: In which part of a cell is glucose broken down to pyruvate?
      options: [Cytoplasm, Mitochondrion, Nucleus, Golgi apparatus]
      solution: This first stage of respiration, glycolysis, needs no oxygen. Pyruvate is then oxidised in the mitochondria.
    hi:
      stem: कोशिका के किस भाग में ग्लूकोज पाइरुवेट में टूटता है?
      options: [कोशिका द्रव्य, माइटोकॉन्ड्रिया, केंद्रक, गॉल्जी उपकरण]
      solution: श्वसन के इस पहले चरण, ग्लाइकोलिसिस, में ऑक्सीजन नहीं चाहिए। इसके बाद पाइरुवेट का ऑक्सीकरण माइटोकॉन्ड्रिया में होता है।
  - id: biology-043
    topicId: cells-plants-animals
    level: hard
    en:
      stem: Which hormone closes the stomata when a plant is short of water?
      options: [Abscisic acid, Gibberellic acid, Indole acetic acid, Cytokinin]
      solution: Abscisic acid makes the guard cells lose water, so the pore shuts. It is called the stress hormone of plants.
    hi:
      stem: जल की कमी होने पर कौन-सा हॉर्मोन पौधे के रंध्र बंद करता है?
      options: [ऐब्सिसिक अम्ल, जिबरेलिक अम्ल, इंडोल ऐसीटिक अम्ल, साइटोकाइनिन]
      solution: ऐब्सिसिक अम्ल से द्वार कोशिकाएँ जल खोती हैं और रंध्र बंद हो जाता है। इसे पौधों का तनाव हॉर्मोन कहते हैं।
  - id: biology-044
    topicId: cells-plants-animals
    level: hard
    en:
      stem: The cell wall of a mushroom contains
      options: [chitin, cellulose, peptidoglycan, suberin]
      solution: Fungi build their walls with chitin, as insects do their exoskeletons. Bacterial walls have peptidoglycan.
    hi:
      stem: मशरूम की कोशिका भित्ति में क्या होता है?
      options: [काइटिन, सेलुलोस, पेप्टिडोग्लाइकन, सुबेरिन]
      solution: कीटों के बाह्य कंकाल की तरह कवकों की भित्ति में काइटिन होता है। जीवाणुओं की भित्ति पेप्टिडोग्लाइकन की होती है।
  - id: biology-045
    topicId: cells-plants-animals
    level: hard
    en:
      stem: Which of these is a true fish?
      options: [Sea horse, Cuttlefish, Silverfish, Jellyfish]
      solution: The sea horse is a bony fish with gills and fins. The cuttlefish is a mollusc, the silverfish an insect and the jellyfish a cnidarian.
    hi:
      stem: निम्नलिखित में से कौन वास्तविक मछली है?
      options: [समुद्री घोड़ा, कटलफिश, सिल्वरफिश, जेलीफिश]
      solution: समुद्री घोड़ा गलफड़ों और पंखों वाली अस्थिल मछली है। कटलफिश मोलस्क, सिल्वरफिश कीट और जेलीफिश नाइडेरियन है।
  - id: biology-046
    topicId: cells-plants-animals
    level: hard
    en:
      stem: Who proposed the five-kingdom classification?
      options: [R. H. Whittaker, Carl Woese, Ernst Haeckel, Carolus Linnaeus]
      solution: In 1969 Whittaker named Monera, Protista, Fungi, Plantae and Animalia. Woese later proposed three domains.
    hi:
      stem: पाँच जगत वर्गीकरण किसने प्रस्तावित किया?
      options: [आर. एच. व्हिटेकर, कार्ल वोस, अर्न्स्ट हेकेल, कैरोलस लीनियस]
      solution: व्हिटेकर ने 1969 में मोनेरा, प्रोटिस्टा, कवक, पादप और जंतु जगत बताए। बाद में वोस ने तीन डोमेन प्रस्तावित किए।
  - id: biology-047
    topicId: cells-plants-animals
    level: hard
    en:
      stem: What are the excretory organs of a cockroach?
      options: [Malpighian tubules, Flame cells, Nephridia, Contractile vacuoles]
      solution: These tubules pass uric acid into the gut. Flatworms use flame cells and earthworms nephridia.
    hi:
      stem: तिलचट्टे के उत्सर्जी अंग कौन-से हैं?
      options: [मैलपीगी नलिकाएँ, ज्वाला कोशिकाएँ, वृक्कक, संकुचनशील रिक्तिकाएँ]
      solution: ये नलिकाएँ यूरिक अम्ल को आहार नाल में पहुँचाती हैं। चपटे कृमियों में ज्वाला कोशिकाएँ और केंचुए में वृक्कक होते हैं।
  - id: biology-048
    topicId: human-body
    level: hard
    en:
      stem: Which structure is the natural pacemaker of the heart?
      options: [Sinoatrial node, Atrioventricular node, Bundle of His, Purkinje fibres]
      solution: This node in the right atrium starts each beat. The other three relay the impulse to the ventricles.
    hi:
      stem: हृदय का प्राकृतिक पेसमेकर कौन-सी संरचना है?
      options: [शिरा-अलिंद पर्व, अलिंद-निलय पर्व, हिस का बंडल, पुरकिंजे तंतुओं का जाल]
      solution: दाएँ अलिंद का यह पर्व हर धड़कन आरंभ करता है। शेष तीनों आवेग को निलयों तक पहुँचाते हैं।
  - id: biology-049
    topicId: human-body
    level: hard
    en:
      stem: In which organ is urea formed?
      options: [Liver, Kidney, Spleen, Urinary bladder]
      solution: The liver converts toxic ammonia into urea. The kidneys only remove it from the blood.
    hi:
      stem: यूरिया किस अंग में बनता है?
      options: [यकृत, वृक्क, प्लीहा, मूत्राशय]
      solution: यकृत विषैली अमोनिया को यूरिया में बदलता है। वृक्क उसे केवल रक्त से छानते हैं।
  - id: biology-050
    topicId: human-body
    level: hard
    en:
      stem: The joint between the first two neck vertebrae, which lets the head turn sideways, is a
      options: [pivot joint, hinge joint, saddle joint, ball-and-socket joint]
      solution: The atlas rotates around a peg on the axis. The elbow is a hinge and the shoulder a ball-and-socket joint.
    hi:
      stem: गर्दन की पहली दो कशेरुकाओं के बीच की संधि, जिससे सिर दाएँ-बाएँ घूमता है, कौन-सी है?
      options: [धुराग्र संधि, कब्जा संधि, सैडल संधि, कंदुक-खल्लिका संधि]
      solution: एटलस कशेरुका एक्सिस की खूँटी पर घूमती है। कोहनी में कब्जा और कंधे में कंदुक-खल्लिका संधि होती है।
  - id: biology-051
    topicId: human-body
    level: hard
    en:
      stem: Which gland secretes melatonin, the hormone of the sleep cycle?
      options: [Pineal, Pituitary, Thymus, Parathyroid]
      solution: The pineal gland releases more melatonin in darkness. Do not confuse it with melanin, the skin pigment.
    hi:
      stem: निद्रा चक्र का हॉर्मोन मेलाटोनिन किस ग्रंथि से स्रावित होता है?
      options: [पीनियल, पीयूष, थाइमस, पैराथायरॉइड]
      solution: पीनियल ग्रंथि अँधेरे में अधिक मेलाटोनिन छोड़ती है। यह त्वचा के वर्णक मेलानिन से भिन्न है।
  - id: biology-052
    topicId: human-body
    level: hard
    en:
      stem: Which hormone makes the kidneys reabsorb more water and so concentrates the urine?
      options: [Vasopressin, Glucagon, Calcitonin, Progesterone]
      solution: Vasopressin is also called antidiuretic hormone (ADH). Its lack causes diabetes insipidus, with much dilute urine.
    hi:
      stem: कौन-सा हॉर्मोन वृक्कों में जल का पुनरवशोषण बढ़ाकर मूत्र को सांद्र करता है?
      options: [वैसोप्रेसिन, ग्लूकागॉन, कैल्सिटोनिन, प्रोजेस्टेरोन]
      solution: वैसोप्रेसिन को प्रतिमूत्रल हॉर्मोन (ADH) भी कहते हैं। इसकी कमी से डायबिटीज इन्सिपिडस में बहुत पतला मूत्र आता है।
  - id: biology-053
    topicId: human-body
    level: hard
    en:
      stem: Which part of the ear turns sound vibrations into nerve signals?
      options: [Cochlea, Eardrum, Eustachian tube, Semicircular canals]
      solution: Hair cells in the coiled cochlea signal the auditory nerve. The semicircular canals sense head rotation.
    hi:
      stem: कान का कौन-सा भाग ध्वनि कंपनों को तंत्रिका संकेतों में बदलता है?
      options: [कर्णावर्त, कर्णपटह, यूस्टेकी नलिका, अर्धवृत्ताकार नलिकाएँ]
      solution: कुंडलित कर्णावर्त (कॉक्लिया) की रोम कोशिकाएँ श्रवण तंत्रिका को संकेत देती हैं। अर्धवृत्ताकार नलिकाएँ सिर का घूमना पहचानती हैं।
  - id: biology-054
    topicId: human-body
    level: hard
    en:
      stem: Most carbon dioxide travels in human blood as
      options: [bicarbonate ions, dissolved gas, carbaminohaemoglobin, carboxyhaemoglobin]
      solution: About 70% is converted into bicarbonate and carried in the plasma. Carboxyhaemoglobin forms with carbon monoxide.
    hi:
      stem: मानव रक्त में अधिकांश कार्बन डाइऑक्साइड का परिवहन किस रूप में होता है?
      options: [बाइकार्बोनेट आयन, घुली हुई गैस, कार्बामिनोहीमोग्लोबिन, कार्बोक्सीहीमोग्लोबिन]
      solution: लगभग 70% भाग बाइकार्बोनेट बनकर प्लाज्मा में चलता है। कार्बोक्सीहीमोग्लोबिन कार्बन मोनोऑक्साइड से बनता है।
  - id: biology-055
    topicId: health-and-heredity
    level: hard
    en:
      stem: Kala-azar is transmitted by the
      options: [sandfly, tsetse fly, housefly, rat flea]
      solution: Sandflies carry the protozoan Leishmania. The tsetse fly spreads sleeping sickness and the rat flea plague.
    hi:
      stem: काला-अजार किसके द्वारा फैलता है?
      options: [बालू मक्खी, सी-सी मक्खी, घरेलू मक्खी, चूहे का पिस्सू]
      solution: बालू मक्खी लीशमैनिया नामक प्रोटोजोआ की वाहक है। सी-सी मक्खी निद्रा रोग और चूहे का पिस्सू प्लेग फैलाता है।
  - id: biology-056
    topicId: health-and-heredity
    level: hard
    en:
      stem: Which vitamin contains cobalt?
      options: [Vitamin B₁₂, Vitamin B₂, Vitamin B₆, Vitamin B₁]
      solution: Vitamin B₁₂ has a cobalt atom at its centre. Failure to absorb it causes pernicious anaemia.
    hi:
      stem: किस विटामिन में कोबाल्ट होता है?
      options: [विटामिन B₁₂, विटामिन B₂, विटामिन B₆, विटामिन B₁]
      solution: विटामिन B₁₂ के केंद्र में कोबाल्ट परमाणु होता है। इसका अवशोषण न होने से प्रणाशी रक्ताल्पता होती है।
  - id: biology-057
    topicId: health-and-heredity
    level: hard
    en:
      stem: Down syndrome results from an extra copy of chromosome
      options: [21, 18, 13, 23]
      solution: A person with it has three copies of chromosome 21. An extra chromosome 18 causes Edwards syndrome.
    hi:
      stem: डाउन सिंड्रोम किस क्रमांक के गुणसूत्र की अतिरिक्त प्रति से होता है?
      options: [21, 18, 13, 23]
      solution: इसमें गुणसूत्र 21 की तीन प्रतियाँ होती हैं। गुणसूत्र 18 की अतिरिक्त प्रति से एडवर्ड्स सिंड्रोम होता है।
  - id: biology-058
    topicId: health-and-heredity
    level: hard
    en:
      stem: Which base occurs in RNA in place of thymine?
      options: [Uracil, Adenine, Guanine, Cytosine]
      solution: Uracil pairs with adenine in RNA. The other three bases occur in both DNA and RNA.
    hi:
      stem: RNA में थाइमीन के स्थान पर कौन-सा क्षारक होता है?
      options: [यूरेसिल, ऐडेनीन, ग्वानीन, साइटोसीन]
      solution: RNA में यूरेसिल ऐडेनीन से युग्म बनाता है। शेष तीनों क्षारक DNA और RNA दोनों में होते हैं।
  - id: biology-059
    topicId: health-and-heredity
    level: hard
    en:
      stem: Which pair is an example of homologous organs?
      options: [Human arm and whale flipper, Bird wing and butterfly wing, Potato tuber and sweet potato, Octopus eye and human eye]
      solution: The arm and the flipper share one bone plan from a common ancestor. The other pairs are analogous, alike in function but not in origin.
    hi:
      stem: कौन-सा युग्म समजात अंगों का उदाहरण है?
      options: [मानव का हाथ और व्हेल का फ्लिपर, पक्षी का पंख और तितली का पंख, आलू का कंद और शकरकंद, ऑक्टोपस की आँख और मनुष्य की आँख]
      solution: हाथ और फ्लिपर की अस्थि-योजना समान पूर्वज से मिली है। अन्य युग्म समरूप हैं, जिनका कार्य समान पर उत्पत्ति भिन्न है।
  - id: biology-060
    topicId: health-and-heredity
    level: hard
    en:
      stem: HIV weakens immunity chiefly by destroying
      options: [helper T cells, red blood cells, blood platelets, plasma B cells]
      solution: The virus multiplies in helper (CD4) T cells, which direct the immune response. As they decline, other infections take hold.
    hi:
      stem: HIV मुख्यतः किन्हें नष्ट करके प्रतिरक्षा को कमजोर करता है?
      options: [सहायक T कोशिकाएँ, लाल रक्त कोशिकाएँ, रक्त प्लेटलेट, प्लाज्मा B कोशिकाएँ]
      solution: यह विषाणु प्रतिरक्षा का संचालन करने वाली सहायक (CD4) T कोशिकाओं में बढ़ता है। इनके घटने पर अन्य संक्रमण हावी होते हैं।
  - id: biology-061
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: "Which of these statements about bacteria is or are correct?\nI. They lack a nuclear membrane.\nII. They have ribosomes.\nIII. They have mitochondria."
      options: [I and II only, I only, I and III only, All three]
      solution: Bacteria are prokaryotes, with no membrane-bound nucleus or mitochondria. Ribosomes have no membrane and are present.
    hi:
      stem: "जीवाणुओं के बारे में कौन-सा/से कथन सही है/हैं?\nI. इनमें केंद्रक झिल्ली नहीं होती।\nII. इनमें राइबोसोम होते हैं।\nIII. इनमें माइटोकॉन्ड्रिया होते हैं।"
      options: [केवल I और II, केवल I, केवल I और III, तीनों]
      solution: जीवाणु प्रोकैरियोट हैं और इनमें झिल्लीबद्ध केंद्रक या माइटोकॉन्ड्रिया नहीं होते। झिल्लीरहित राइबोसोम इनमें पाए जाते हैं।
  - id: biology-062
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: A diploid flowering plant has 24 chromosomes in a leaf cell. How many are in its egg cell and in a typical endosperm cell?
      options: [12 and 36, 12 and 24, 24 and 36, 24 and 48]
      solution: The egg is haploid, with 12. Endosperm forms from three haploid nuclei, so it has 36.
    hi:
      stem: एक द्विगुणित पुष्पी पौधे की पत्ती की कोशिका में 24 गुणसूत्र हैं। उसकी अंड कोशिका और सामान्य भ्रूणपोष कोशिका में कितने होंगे?
      options: [12 और 36, 12 और 24, 24 और 36, 24 और 48]
      solution: अंड कोशिका अगुणित है, अतः उसमें 12 होंगे। भ्रूणपोष तीन अगुणित केंद्रकों से बनता है, अतः उसमें 36 होंगे।
  - id: biology-063
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: "Arrange these ranks from the broadest to the narrowest.\nP. Order\nQ. Family\nR. Genus\nS. Class"
      options: [S–P–Q–R, P–S–Q–R, S–P–R–Q, P–S–R–Q]
      solution: The sequence is kingdom, phylum, class, order, family, genus and species. Members share more features at each lower rank.
    hi:
      stem: "इन वर्गिकी श्रेणियों को सबसे बड़ी से सबसे छोटी के क्रम में रखिए।\nP. गण\nQ. कुल\nR. वंश\nS. वर्ग"
      options: [S–P–Q–R, P–S–Q–R, S–P–R–Q, P–S–R–Q]
      solution: क्रम जगत, संघ, वर्ग, गण, कुल, वंश और जाति है। हर निचली श्रेणी में सदस्यों के समान लक्षण बढ़ते हैं।
  - id: biology-064
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: A complete ring of bark, including the phloem, is cut from a tree trunk. What follows?
      options: [The roots starve first, The leaves wilt at once, Water stops rising at the ring, Sugar collects below the ring]
      solution: Sugar from the leaves can no longer pass down, so it collects above the ring. The deeper wood still supplies the leaves with water.
    hi:
      stem: पेड़ के तने से फ्लोएम सहित छाल का पूरा छल्ला काट दिया जाता है। क्या होगा?
      options: [पहले जड़ें भोजन से वंचित होंगी, पत्तियाँ तुरंत मुरझा जाएँगी, छल्ले पर जल का चढ़ना रुक जाएगा, शर्करा छल्ले के नीचे इकट्ठी होगी]
      solution: पत्तियों की शर्करा नीचे नहीं जा पाती और छल्ले के ऊपर जमा होती है। भीतर की लकड़ी पत्तियों को जल पहुँचाती रहती है।
  - id: biology-065
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: "Which statements are correct?\nI. The platypus is an egg-laying mammal.\nII. The crocodile has a four-chambered heart.\nIII. The shark has a skeleton of cartilage."
      options: [All three, I and II only, I and III only, II and III only]
      solution: The platypus and echidna lay eggs, and crocodiles differ from most reptiles in having four heart chambers. Sharks and rays are cartilaginous fishes.
    hi:
      stem: "कौन-से कथन सही हैं?\nI. प्लैटिपस अंडे देने वाला स्तनधारी है।\nII. मगरमच्छ का हृदय चार कक्षों वाला होता है।\nIII. शार्क का कंकाल उपास्थि का होता है।"
      options: [तीनों, केवल I और II, केवल I और III, केवल II और III]
      solution: प्लैटिपस और एकिडना अंडे देते हैं, और अधिकांश सरीसृपों से भिन्न मगरमच्छ के हृदय में चार कक्ष होते हैं। शार्क और रे उपास्थिल मछलियाँ हैं।
  - id: biology-066
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: A young shoot lit from one side bends towards the light because auxin
      options: [lengthens cells on the shaded side, lengthens cells on the lighted side, shortens cells on the shaded side, stops cell division on the shaded side]
      solution: Auxin moves to the side away from the light, and cells there grow longer. The unequal growth is called phototropism.
    hi:
      stem: एक ओर से प्रकाश मिलने पर नया प्ररोह उसी ओर मुड़ता है, क्योंकि ऑक्सिन—
      options: [छाया वाली ओर कोशिकाएँ लंबी करता है, प्रकाश वाली ओर कोशिकाएँ लंबी करता है, छाया वाली ओर कोशिकाएँ छोटी करता है, छाया वाली ओर कोशिका विभाजन रोकता है]
      solution: ऑक्सिन प्रकाश से दूर वाले भाग में जाता है और वहाँ कोशिकाएँ लंबी होती हैं। यह असमान वृद्धि प्रकाशानुवर्तन कहलाती है।
  - id: biology-067
    topicId: cells-plants-animals
    level: advanced
    en:
      stem: "Which of these statements about meiosis is or are correct?\nI. One parent cell gives two nuclei.\nII. It halves the chromosome number.\nIII. It is the division that heals a cut in the skin."
      options: [II only, I and II only, I and III only, II and III only]
      solution: Meiosis makes four haploid nuclei and is used to form gametes. Growth and repair depend on mitosis.
    hi:
      stem: "अर्धसूत्री विभाजन के बारे में कौन-सा/से कथन सही है/हैं?\nI. एक जनक कोशिका से दो केंद्रक बनते हैं।\nII. इससे गुणसूत्रों की संख्या आधी होती है।\nIII. त्वचा का घाव इसी विभाजन से भरता है।"
      options: [केवल II, केवल I और II, केवल I और III, केवल II और III]
      solution: अर्धसूत्री विभाजन से चार अगुणित केंद्रक बनते हैं और युग्मक इसी से बनते हैं। वृद्धि और मरम्मत समसूत्री विभाजन से होती है।
  - id: biology-068
    topicId: human-body
    level: advanced
    en:
      stem: "In what order does blood from the right atrium pass through these?\nP. Right ventricle\nQ. Pulmonary vein\nR. Pulmonary artery\nS. Left ventricle"
      options: [P–R–Q–S, R–P–Q–S, P–R–S–Q, R–P–S–Q]
      solution: The right ventricle sends blood to the lungs by the pulmonary artery. It returns by the pulmonary vein to the left side of the heart.
    hi:
      stem: "दाएँ अलिंद से चला रक्त इनमें से किस क्रम में गुजरता है?\nP. दायाँ निलय\nQ. फुफ्फुस शिरा\nR. फुफ्फुस धमनी\nS. बायाँ निलय"
      options: [P–R–Q–S, R–P–Q–S, P–R–S–Q, R–P–S–Q]
      solution: दायाँ निलय फुफ्फुस धमनी से रक्त फेफड़ों में भेजता है। वहाँ से वह फुफ्फुस शिरा द्वारा हृदय के बाएँ भाग में लौटता है।
  - id: biology-069
    topicId: human-body
    level: advanced
    en:
      stem: "Which of these statements about bile is or are correct?\nI. It is made in the gall bladder.\nII. It breaks fat into small droplets.\nIII. It helps to neutralise acid from the stomach."
      options: [II and III only, II only, I and II only, All three]
      solution: The liver makes bile and the gall bladder only stores it. Bile emulsifies fat and, being alkaline, helps pancreatic enzymes to act.
    hi:
      stem: "पित्त के बारे में कौन-सा/से कथन सही है/हैं?\nI. यह पित्ताशय में बनता है।\nII. यह वसा को छोटी बूँदों में तोड़ता है।\nIII. यह आमाशय से आए अम्ल को उदासीन करने में सहायक है।"
      options: [केवल II और III, केवल II, केवल I और II, तीनों]
      solution: पित्त यकृत में बनता है और पित्ताशय में केवल संचित होता है। यह वसा का पायसीकरण करता है और क्षारीय होने से अग्न्याशयी एंजाइमों की सहायता करता है।
  - id: biology-070
    topicId: human-body
    level: advanced
    en:
      stem: "Arrange the parts of a reflex arc in order.\nP. Receptor\nQ. Relay neuron in the spinal cord\nR. Motor neuron\nS. Sensory neuron"
      options: [P–S–Q–R, S–P–Q–R, P–S–R–Q, S–P–R–Q]
      solution: The sensory neuron takes the receptor’s signal to the spinal cord. The motor neuron then drives the muscle without waiting for the brain.
    hi:
      stem: "प्रतिवर्ती चाप के भागों को क्रम में रखिए।\nP. ग्राही\nQ. मेरुरज्जु का रिले न्यूरॉन\nR. प्रेरक न्यूरॉन\nS. संवेदी न्यूरॉन"
      options: [P–S–Q–R, S–P–Q–R, P–S–R–Q, S–P–R–Q]
      solution: संवेदी न्यूरॉन ग्राही का संकेत मेरुरज्जु तक ले जाता है। फिर प्रेरक न्यूरॉन मस्तिष्क की प्रतीक्षा किए बिना पेशी को सक्रिय करता है।
  - id: biology-071
    topicId: human-body
    level: advanced
    en:
      stem: "Which of these happen when a person breathes in?\nI. The diaphragm contracts and flattens.\nII. Air pressure in the lungs rises above that outside.\nIII. The ribs move up and out."
      options: [I and III only, I and II only, II and III only, All three]
      solution: The diaphragm and ribs enlarge the chest cavity. Pressure in the lungs falls below that outside, so air flows in.
    hi:
      stem: "साँस भीतर लेते समय इनमें से क्या होता है?\nI. डायाफ्राम सिकुड़कर चपटा होता है।\nII. फेफड़ों में वायुदाब बाहर से अधिक हो जाता है।\nIII. पसलियाँ ऊपर और बाहर की ओर उठती हैं।"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: डायाफ्राम और पसलियाँ वक्ष गुहा को बड़ा करते हैं। फेफड़ों में दाब बाहर से कम होने पर वायु भीतर आती है।
  - id: biology-072
    topicId: human-body
    level: advanced
    en:
      stem: "Which of these statements about the retina is or are correct?\nI. Cones provide colour vision.\nII. The image formed on it is real and inverted.\nIII. The blind spot has no light-sensitive cells."
      options: [All three, II and III only, I and II only, II only]
      solution: Cones detect colour, while rods work in dim light. The lens forms an inverted image, and the blind spot is where the optic nerve leaves.
    hi:
      stem: "रेटिना के बारे में कौन-सा/से कथन सही है/हैं?\nI. शंकु रंगों का बोध कराते हैं।\nII. इस पर वास्तविक और उलटा प्रतिबिंब बनता है।\nIII. अंध बिंदु में प्रकाश-सुग्राही कोशिकाएँ नहीं होतीं।"
      options: [तीनों, केवल II और III, केवल I और II, केवल II]
      solution: रंग शंकु पहचानते हैं, जबकि शलाकाएँ मंद प्रकाश में काम करती हैं। लेंस उलटा प्रतिबिंब बनाता है और अंध बिंदु से दृक् तंत्रिका निकलती है।
  - id: biology-073
    topicId: human-body
    level: advanced
    en:
      stem: Which substance enters the kidney’s filtrate but is normally almost absent from urine?
      options: [Glucose, Urea, Creatinine, Sodium chloride]
      solution: Glucose is small enough to be filtered, but the tubule reabsorbs nearly all of it. Glucose in urine can signal diabetes.
    hi:
      stem: कौन-सा पदार्थ वृक्क के निस्यंद में आता है, पर सामान्य मूत्र में लगभग नहीं होता?
      options: [ग्लूकोज, यूरिया, क्रिएटिनिन, सोडियम क्लोराइड]
      solution: छोटा अणु होने से ग्लूकोज छन जाता है, पर नलिका उसे लगभग पूरा पुनः सोख लेती है। मूत्र में ग्लूकोज मधुमेह का संकेत हो सकता है।
  - id: biology-074
    topicId: human-body
    level: advanced
    en:
      stem: Which hormones raise blood sugar, raise blood calcium and contract the uterus, in that order?
      options: ["Glucagon, parathormone, oxytocin", "Glucagon, calcitonin, prolactin", "Insulin, parathormone, prolactin", "Insulin, calcitonin, oxytocin"]
      solution: Glucagon releases stored glucose, parathormone draws calcium from bone and oxytocin drives labour. Calcitonin lowers blood calcium.
    hi:
      stem: कौन-से हॉर्मोन क्रमशः रक्त शर्करा बढ़ाते, रक्त कैल्सियम बढ़ाते और गर्भाशय को संकुचित करते हैं?
      options: ["ग्लूकागॉन, पैराथॉर्मोन, ऑक्सीटोसिन", "ग्लूकागॉन, कैल्सिटोनिन, प्रोलैक्टिन", "इंसुलिन, पैराथॉर्मोन, प्रोलैक्टिन", "इंसुलिन, कैल्सिटोनिन, ऑक्सीटोसिन"]
      solution: ग्लूकागॉन संचित ग्लूकोज मुक्त करता है, पैराथॉर्मोन हड्डी से कैल्सियम लेता है और ऑक्सीटोसिन प्रसव कराता है। कैल्सिटोनिन रक्त कैल्सियम घटाता है।
  - id: biology-075
    topicId: health-and-heredity
    level: advanced
    en:
      stem: Two tall pea plants, both Tt, are crossed. What fraction of the tall offspring are expected to be pure-breeding?
      options: [1/3, 1/4, 1/2, 2/3]
      solution: The offspring are TT, Tt, Tt and tt. Three are tall, and just one of those three is TT.
    hi:
      stem: मटर के दो लंबे पौधों (दोनों Tt) का संकरण कराया गया। लंबी संतति का कितना भाग शुद्ध होने की अपेक्षा है?
      options: [1/3, 1/4, 1/2, 2/3]
      solution: संतति TT, Tt, Tt और tt होगी। इनमें तीन लंबे हैं और उन तीन में केवल एक TT है।
  - id: biology-076
    topicId: health-and-heredity
    level: advanced
    en:
      stem: One parent has blood group AB and the other O. Which groups can their children normally have?
      options: [A or B, AB or O, A or AB, B or O]
      solution: One parent passes on A or B, and the other always passes on the recessive O. So no child has either parent’s group.
    hi:
      stem: माता-पिता में एक का रक्त समूह AB और दूसरे का O है। संतानों के सामान्यतः कौन-से समूह हो सकते हैं?
      options: [A या B, AB या O, A या AB, B या O]
      solution: एक जनक A या B देता है और दूसरा सदा अप्रभावी O देता है। अतः किसी संतान का समूह माता या पिता जैसा नहीं होगा।
  - id: biology-077
    topicId: health-and-heredity
    level: advanced
    en:
      stem: A woman who carries haemophilia marries a man without it. What is the chance that a given son has the disease?
      options: [50%, 25%, 0%, 100%]
      solution: The gene is on the X chromosome, which a son gets from his mother. One of her two X chromosomes carries it.
    hi:
      stem: हीमोफीलिया की वाहक स्त्री का विवाह सामान्य पुरुष से होता है। उनके किसी पुत्र के रोगी होने की संभावना कितनी है?
      options: [50%, 25%, 0%, 100%]
      solution: इसका जीन X गुणसूत्र पर होता है, जो पुत्र को माता से मिलता है। माता के दो X गुणसूत्रों में से एक पर यह जीन है।
  - id: biology-078
    topicId: health-and-heredity
    level: advanced
    en:
      stem: Which kinds of organism cause ringworm, elephantiasis and sleeping sickness, in that order?
      options: ["Fungus, worm, protozoan", "Fungus, bacterium, virus", "Virus, worm, virus", "Virus, bacterium, protozoan"]
      solution: Despite its name, ringworm is a fungal infection. The worm Wuchereria causes elephantiasis, and the protozoan Trypanosoma causes sleeping sickness.
    hi:
      stem: दाद, हाथीपाँव और निद्रा रोग क्रमशः किनसे होते हैं?
      options: ["कवक, कृमि, प्रोटोजोआ", "कवक, जीवाणु, विषाणु", "विषाणु, कृमि, विषाणु", "विषाणु, जीवाणु, प्रोटोजोआ"]
      solution: दाद कवक का संक्रमण है। हाथीपाँव वुचेरेरिया कृमि से और निद्रा रोग ट्रिपैनोसोमा प्रोटोजोआ से होता है।
  - id: biology-079
    topicId: health-and-heredity
    level: advanced
    en:
      stem: "Which of these give passive immunity?\nI. Antibodies in a mother’s first milk\nII. An injection of anti-snake venom\nIII. Oral polio drops"
      options: [I and II only, I and III only, II and III only, All three]
      solution: Colostrum and antivenom supply ready-made antibodies. A vaccine makes the body produce its own, which is active immunity.
    hi:
      stem: "इनमें से किनसे निष्क्रिय प्रतिरक्षा मिलती है?\nI. माँ के पहले दूध के प्रतिरक्षी\nII. सर्प-विषरोधी इंजेक्शन\nIII. पोलियो की खुराक"
      options: [केवल I और II, केवल I और III, केवल II और III, तीनों]
      solution: खीस और विषरोधी बने-बनाए प्रतिरक्षी देते हैं। टीके से शरीर स्वयं प्रतिरक्षी बनाता है, जो सक्रिय प्रतिरक्षा है।
  - id: biology-080
    topicId: health-and-heredity
    level: advanced
    en:
      stem: In a double-stranded DNA sample, 30% of the bases are adenine. What percentage is guanine?
      options: [20%, 30%, 40%, 70%]
      solution: Adenine pairs with thymine, so together they make 60%. Guanine and cytosine share the other 40% equally.
    hi:
      stem: द्विरज्जुक DNA के नमूने में 30% क्षारक ऐडेनीन हैं। ग्वानीन कितने प्रतिशत होगा?
      options: [20%, 30%, 40%, 70%]
      solution: ऐडेनीन थाइमीन से युग्म बनाता है, अतः दोनों मिलकर 60% हुए। शेष 40% में ग्वानीन और साइटोसीन बराबर हैं।
  - id: biology-081
    topicId: health-and-heredity
    level: easy
    reserved: true
    en:
      stem: Which disease, marked by bleeding gums, comes from a lack of vitamin C?
      options: [Scurvy, Rickets, Pellagra, Marasmus]
      solution: Vitamin C is needed for healthy gums and wound healing. Amla, guava and citrus fruits are rich in it.
    hi:
      stem: मसूड़ों से रक्तस्राव वाला कौन-सा रोग विटामिन C की कमी से होता है?
      options: [स्कर्वी, रिकेट्स, पेलाग्रा, मरास्मस]
      solution: स्वस्थ मसूड़ों और घाव भरने के लिए विटामिन C आवश्यक है। आँवला, अमरूद और नींबू वर्ग के फल इसके अच्छे स्रोत हैं।
  - id: biology-082
    topicId: human-body
    level: easy
    reserved: true
    en:
      stem: How many bones does an adult human normally have?
      options: [206, 196, 226, 306]
      solution: A baby is born with more bones, many of which fuse as it grows. Over half of an adult’s bones are in the hands and feet.
    hi:
      stem: वयस्क मनुष्य में सामान्यतः कितनी हड्डियाँ होती हैं?
      options: [206, 196, 226, 306]
      solution: शिशु में अधिक हड्डियाँ होती हैं, जिनमें कई बढ़ने पर जुड़ जाती हैं। वयस्क की आधी से अधिक हड्डियाँ हाथों और पैरों में हैं।
  - id: biology-083
    topicId: cells-plants-animals
    level: medium
    reserved: true
    en:
      stem: Which metal lies at the centre of a chlorophyll molecule?
      options: [Magnesium, Manganese, Calcium, Molybdenum]
      solution: Each chlorophyll molecule holds one magnesium ion. Leaves turn yellow when the soil lacks it.
    hi:
      stem: क्लोरोफिल अणु के केंद्र में कौन-सी धातु होती है?
      options: [मैग्नीशियम, मैंगनीज, कैल्सियम, मॉलिब्डेनम]
      solution: क्लोरोफिल के हर अणु में एक मैग्नीशियम आयन होता है। मिट्टी में इसकी कमी से पत्तियाँ पीली पड़ती हैं।
  - id: biology-084
    topicId: human-body
    level: medium
    reserved: true
    en:
      stem: Where is most digested food absorbed?
      options: [Small intestine, Large intestine, Stomach, Lower oesophagus]
      solution: Finger-like villi give the small intestine a huge surface. The large intestine mainly absorbs water.
    hi:
      stem: पचे हुए भोजन का अधिकांश अवशोषण कहाँ होता है?
      options: [छोटी आँत, बड़ी आँत, आमाशय, निचली ग्रासनली]
      solution: अंगुली जैसे दीर्घरोम छोटी आँत की सतह बहुत बढ़ा देते हैं। बड़ी आँत मुख्यतः जल सोखती है।
  - id: biology-085
    topicId: health-and-heredity
    level: medium
    reserved: true
    en:
      stem: Which vitamin is needed for blood to clot?
      options: [Vitamin K, Vitamin E, Vitamin A, Vitamin D]
      solution: The liver needs vitamin K to make prothrombin. Green leafy vegetables supply it.
    hi:
      stem: रक्त का थक्का जमने के लिए कौन-सा विटामिन आवश्यक है?
      options: [विटामिन K, विटामिन E, विटामिन A, विटामिन D]
      solution: यकृत को प्रोथ्रॉम्बिन बनाने के लिए विटामिन K चाहिए। यह हरी पत्तेदार सब्जियों से मिलता है।
  - id: biology-086
    topicId: cells-plants-animals
    level: hard
    reserved: true
    en:
      stem: The spice clove is a dried
      options: [flower bud, stigma, seed coat, piece of bark]
      solution: Cloves are picked before the flowers open. Saffron is a stigma and cinnamon is bark.
    hi:
      stem: लौंग पौधे का कौन-सा सूखा भाग है?
      options: [पुष्प कलिका, वर्तिकाग्र, बीज आवरण, छाल का टुकड़ा]
      solution: लौंग फूल खिलने से पहले तोड़ी जाती है। केसर वर्तिकाग्र और दालचीनी छाल है।
