id: history
subjectId: gk
title:
  en: Ancient and medieval India
  hi: प्राचीन एवं मध्यकालीन भारत
topics:
  - id: early-india
    title:
      en: Indus, Vedic and Buddha's age
      hi: सिंधु, वैदिक एवं बुद्ध काल
  - id: ancient-empires
    title:
      en: Ancient empires
      hi: प्राचीन साम्राज्य
  - id: sultanate-period
    title:
      en: Sultanate period
      hi: सल्तनत काल
  - id: mughals-and-marathas
    title:
      en: Mughals and Marathas
      hi: मुगल एवं मराठा
questions:
  - id: history-001
    topicId: early-india
    level: easy
    en:
      stem: At which Harappan site was the Great Bath found?
      options: [Mohenjo-daro, Kalibangan, Rakhigarhi, Chanhudaro]
      solution: The Great Bath stood on the citadel of Mohenjo-daro in Sindh. Its brick tank was sealed with bitumen.
    hi:
      stem: विशाल स्नानागार किस हड़प्पाई स्थल से मिला है?
      options: [मोहनजोदड़ो, कालीबंगा, राखीगढ़ी, चन्हूदड़ो]
      solution: विशाल स्नानागार सिंध में मोहनजोदड़ो के दुर्ग पर बना था। ईंटों के इस कुंड को बिटुमेन से जलरोधी बनाया गया था।
  - id: history-002
    topicId: early-india
    level: easy
    en:
      stem: Which is the oldest of the Vedas?
      options: [Rigveda, Samaveda, Yajurveda, Atharvaveda]
      solution: The Rigveda was composed first. Its hymns are arranged in ten books called mandalas.
    hi:
      stem: सबसे प्राचीन वेद कौन-सा है?
      options: [ऋग्वेद, सामवेद, यजुर्वेद, अथर्ववेद]
      solution: ऋग्वेद की रचना सबसे पहले हुई। इसके सूक्त दस मंडलों में बँटे हैं।
  - id: history-003
    topicId: early-india
    level: easy
    en:
      stem: Where did Gautama Buddha attain enlightenment?
      options: [Bodh Gaya, Lumbini, Kushinagar, Vaishali]
      solution: He attained enlightenment under a peepal tree at Bodh Gaya. He was born at Lumbini and died at Kushinagar.
    hi:
      stem: गौतम बुद्ध को ज्ञान की प्राप्ति कहाँ हुई?
      options: [बोधगया, लुंबिनी, कुशीनगर, वैशाली]
      solution: उन्हें बोधगया में पीपल के नीचे ज्ञान मिला। उनका जन्म लुंबिनी में और महापरिनिर्वाण कुशीनगर में हुआ।
  - id: history-004
    topicId: early-india
    level: easy
    en:
      stem: Who was the last Tirthankara of Jainism?
      options: [Mahavira, Parshvanatha, Rishabhadeva, Neminatha]
      solution: Mahavira was the last of the 24 Tirthankaras. Rishabhadeva was the first, and Parshvanatha came just before Mahavira.
    hi:
      stem: जैन धर्म के अंतिम तीर्थंकर कौन थे?
      options: [महावीर, पार्श्वनाथ, ऋषभदेव, नेमिनाथ]
      solution: महावीर 24 तीर्थंकरों में अंतिम थे। ऋषभदेव प्रथम थे और पार्श्वनाथ महावीर से ठीक पहले हुए।
  - id: history-005
    topicId: early-india
    level: easy
    en:
      stem: The Indus Valley Civilisation belongs to which age?
      options: [Bronze Age, Iron Age, Old Stone Age, Middle Stone Age]
      solution: The Harappans made tools and figures of copper and bronze. Iron came into wide use only in the later Vedic period.
    hi:
      stem: सिंधु घाटी सभ्यता किस युग की सभ्यता है?
      options: [कांस्य युग, लौह युग, पुरापाषाण युग, मध्यपाषाण युग]
      solution: हड़प्पावासी ताँबे और काँसे के औज़ार व मूर्तियाँ बनाते थे। लोहे का व्यापक प्रयोग उत्तर वैदिक काल में हुआ।
  - id: history-006
    topicId: ancient-empires
    level: easy
    en:
      stem: After which war did Ashoka give up conquest by arms?
      options: [Kalinga war, Takkolam war, Hydaspes war, Dasharajna war]
      solution: The bloodshed in Kalinga, about 261 BCE, turned Ashoka to dhamma. Kalinga lay mainly in today's Odisha.
    hi:
      stem: किस युद्ध के बाद अशोक ने शस्त्र-विजय की नीति छोड़ दी?
      options: [कलिंग युद्ध, तक्कोलम युद्ध, वितस्ता युद्ध, दाशराज्ञ युद्ध]
      solution: लगभग 261 ई.पू. में कलिंग के रक्तपात ने अशोक को धम्म की ओर मोड़ा। कलिंग मुख्यतः आज के ओडिशा में था।
  - id: history-007
    topicId: ancient-empires
    level: easy
    en:
      stem: Who was the chief adviser of Chandragupta Maurya?
      options: [Chanakya, Patanjali, Radhagupta, Upagupta]
      solution: Chanakya, also called Kautilya or Vishnugupta, guided Chandragupta in overthrowing the Nandas.
    hi:
      stem: चंद्रगुप्त मौर्य के मुख्य सलाहकार कौन थे?
      options: [चाणक्य, पतंजलि, राधागुप्त, उपगुप्त]
      solution: चाणक्य को कौटिल्य या विष्णुगुप्त भी कहते हैं। उनके मार्गदर्शन में चंद्रगुप्त ने नंद वंश का अंत किया।
  - id: history-008
    topicId: ancient-empires
    level: easy
    en:
      stem: Which ruler has been called the ‘Napoleon of India’?
      options: [Samudragupta, Skandagupta, Harshavardhana, Bindusara]
      solution: The historian V. A. Smith gave Samudragupta this name for his many conquests. Some of his coins show him playing the veena.
    hi:
      stem: किस शासक को ‘भारत का नेपोलियन’ कहा गया है?
      options: [समुद्रगुप्त, स्कंदगुप्त, हर्षवर्धन, बिंदुसार]
      solution: इतिहासकार वी. ए. स्मिथ ने समुद्रगुप्त को उसकी विजयों के कारण यह नाम दिया। कुछ सिक्कों पर वह वीणा बजाता दिखता है।
  - id: history-009
    topicId: ancient-empires
    level: easy
    en:
      stem: Which city was the capital of the Mauryan empire?
      options: [Pataliputra, Takshashila, Purushapura, Pratishthana]
      solution: The Mauryas ruled from Pataliputra, today's Patna. Takshashila was one of their provincial centres.
    hi:
      stem: मौर्य साम्राज्य की राजधानी कौन-सा नगर था?
      options: [पाटलिपुत्र, तक्षशिला, पुरुषपुर, प्रतिष्ठान]
      solution: मौर्य पाटलिपुत्र यानी आज के पटना से शासन करते थे। तक्षशिला उनका एक प्रांतीय केंद्र था।
  - id: history-010
    topicId: ancient-empires
    level: easy
    en:
      stem: Kanishka belonged to which dynasty?
      options: [Kushana, Shunga, Satavahana, Vakataka]
      solution: Kanishka was the greatest Kushana king. He ruled from Purushapura (Peshawar) and patronised Buddhism.
    hi:
      stem: कनिष्क किस वंश का शासक था?
      options: [कुषाण, शुंग, सातवाहन, वाकाटक]
      solution: कनिष्क सबसे प्रतापी कुषाण राजा था। उसकी राजधानी पुरुषपुर (पेशावर) थी और उसने बौद्ध धर्म को संरक्षण दिया।
  - id: history-011
    topicId: sultanate-period
    level: easy
    en:
      stem: Who founded the Slave dynasty in India?
      options: [Qutbuddin Aibak, Ghiyasuddin Balban, Jalaluddin Khalji, Nasiruddin Mahmud]
      solution: Aibak, a slave general of Muhammad Ghori, took power in 1206. His generosity earned him the name Lakhbakhsh.
    hi:
      stem: भारत में गुलाम वंश की स्थापना किसने की?
      options: [कुतुबुद्दीन ऐबक, गयासुद्दीन बलबन, जलालुद्दीन खिलजी, नासिरुद्दीन महमूद]
      solution: मुहम्मद गोरी के दास सेनापति ऐबक ने 1206 में सत्ता सँभाली। दानशीलता के कारण वह लाखबख्श कहलाया।
  - id: history-012
    topicId: sultanate-period
    level: easy
    en:
      stem: Who was the only woman to rule the Delhi Sultanate?
      options: [Razia, Chand Bibi, Nur Jahan, Durgavati]
      solution: Razia, the daughter of Iltutmish, ruled from 1236 to 1240. Chand Bibi defended Ahmadnagar much later.
    hi:
      stem: दिल्ली सल्तनत की एकमात्र महिला शासक कौन थी?
      options: [रज़िया, चाँद बीबी, नूरजहाँ, दुर्गावती]
      solution: इल्तुतमिश की पुत्री रज़िया ने 1236 से 1240 तक शासन किया। चाँद बीबी ने बहुत बाद में अहमदनगर की रक्षा की थी।
  - id: history-013
    topicId: sultanate-period
    level: easy
    en:
      stem: Which Sultan moved his capital from Delhi to Daulatabad?
      options: [Muhammad bin Tughlaq, Firuz Shah Tughlaq, Shamsuddin Iltutmish, Sikandar Lodi]
      solution: Muhammad bin Tughlaq made the move in about 1327 to control the Deccan. Daulatabad was earlier called Devagiri.
    hi:
      stem: किस सुल्तान ने राजधानी दिल्ली से दौलताबाद स्थानांतरित की?
      options: [मुहम्मद बिन तुगलक, फिरोज़ शाह तुगलक, शम्सुद्दीन इल्तुतमिश, सिकंदर लोदी]
      solution: मुहम्मद बिन तुगलक ने दक्कन पर नियंत्रण के लिए लगभग 1327 में ऐसा किया। दौलताबाद का पुराना नाम देवगिरि था।
  - id: history-014
    topicId: sultanate-period
    level: easy
    en:
      stem: Whom did Muhammad Ghori defeat in the second battle of Tarain?
      options: [Prithviraj Chauhan, Jaichand Gahadavala, Bhimadeva Solanki, Bhoja Paramara]
      solution: Ghori defeated Prithviraj Chauhan in 1192, a year after losing to him on the same field.
    hi:
      stem: तराइन के द्वितीय युद्ध में मुहम्मद गोरी ने किसे हराया?
      options: [पृथ्वीराज चौहान, जयचंद गहड़वाल, भीमदेव सोलंकी, भोज परमार]
      solution: गोरी ने 1192 में पृथ्वीराज चौहान को हराया। एक वर्ष पहले इसी मैदान में गोरी की हार हुई थी।
  - id: history-015
    topicId: sultanate-period
    level: easy
    en:
      stem: Harihara and Bukka founded which kingdom?
      options: [Vijayanagara, Bahmani, Kakatiya, Western Chalukya]
      solution: The two brothers founded Vijayanagara in 1336 on the Tungabhadra. Their line is called the Sangama dynasty.
    hi:
      stem: हरिहर और बुक्का ने किस राज्य की स्थापना की?
      options: [विजयनगर, बहमनी, काकतीय, पश्चिमी चालुक्य]
      solution: दोनों भाइयों ने 1336 में तुंगभद्रा के तट पर विजयनगर बसाया। उनका वंश संगम वंश कहलाता है।
  - id: history-016
    topicId: mughals-and-marathas
    level: easy
    en:
      stem: Whom did Babur defeat in the first battle of Panipat?
      options: [Ibrahim Lodi, Rana Sanga, Sikandar Lodi, Medini Rai]
      solution: Babur's artillery overcame Ibrahim Lodi's larger army in 1526. The victory began Mughal rule in India.
    hi:
      stem: पानीपत के प्रथम युद्ध में बाबर ने किसे हराया?
      options: [इब्राहिम लोदी, राणा सांगा, सिकंदर लोदी, मेदिनी राय]
      solution: 1526 में बाबर के तोपखाने ने इब्राहिम लोदी की बड़ी सेना को हराया। इसी विजय से भारत में मुगल शासन शुरू हुआ।
  - id: history-017
    topicId: mughals-and-marathas
    level: easy
    en:
      stem: Which Mughal emperor started Din-i-Ilahi?
      options: [Akbar, Humayun, Jahangir, Shah Jahan]
      solution: Akbar started it in 1582, drawing on ideas from several faiths. Birbal was among its few followers.
    hi:
      stem: दीन-ए-इलाही किस मुगल बादशाह ने चलाया?
      options: [अकबर, हुमायूँ, जहाँगीर, शाहजहाँ]
      solution: अकबर ने 1582 में कई धर्मों के विचार लेकर इसे चलाया। बीरबल इसके गिने-चुने अनुयायियों में थे।
  - id: history-018
    topicId: mughals-and-marathas
    level: easy
    en:
      stem: Which ruler of Mewar fought the Mughals at Haldighati?
      options: [Rana Pratap, Rana Kumbha, Rana Sanga, Rana Udai Singh]
      solution: Rana Pratap fought the Mughal army led by Man Singh in 1576. His horse Chetak is remembered for this battle.
    hi:
      stem: मेवाड़ के किस शासक ने हल्दीघाटी में मुगलों से युद्ध किया?
      options: [राणा प्रताप, राणा कुंभा, राणा सांगा, राणा उदयसिंह]
      solution: राणा प्रताप ने 1576 में मानसिंह के नेतृत्व वाली मुगल सेना से युद्ध किया। उनका घोड़ा चेतक इसी युद्ध से प्रसिद्ध है।
  - id: history-019
    topicId: mughals-and-marathas
    level: easy
    en:
      stem: Which Sikh Guru founded the Khalsa?
      options: [Guru Gobind Singh, Guru Tegh Bahadur, Guru Arjan Dev, Guru Hargobind]
      solution: Guru Gobind Singh, the tenth Guru, founded the Khalsa at Anandpur in 1699.
    hi:
      stem: खालसा पंथ की स्थापना किस सिख गुरु ने की?
      options: [गुरु गोबिंद सिंह, गुरु तेग बहादुर, गुरु अर्जन देव, गुरु हरगोबिंद]
      solution: दसवें गुरु गोबिंद सिंह ने 1699 में आनंदपुर में खालसा पंथ की स्थापना की।
  - id: history-020
    topicId: mughals-and-marathas
    level: easy
    en:
      stem: What was the court language of the Mughal empire?
      options: [Persian, Arabic, Sanskrit, Turkish]
      solution: Records and court histories were written in Persian, although the early Mughals spoke Turkish at home.
    hi:
      stem: मुगल साम्राज्य की राजभाषा क्या थी?
      options: [फ़ारसी, अरबी, संस्कृत, तुर्की]
      solution: सरकारी अभिलेख और दरबारी इतिहास फ़ारसी में लिखे जाते थे, यद्यपि आरंभिक मुगलों की मातृभाषा तुर्की थी।
  - id: history-021
    topicId: early-india
    level: medium
    en:
      stem: Which Harappan town is known for a brick basin identified as a dockyard?
      options: [Lothal, Banawali, Ropar, Kot Diji]
      solution: Lothal in Gujarat traded by sea through the Gulf of Khambhat. S. R. Rao excavated it.
    hi:
      stem: कौन-सा हड़प्पाई नगर ईंटों से बने गोदीबाड़े के लिए जाना जाता है?
      options: [लोथल, बनावली, रोपड़, कोटदीजी]
      solution: गुजरात का लोथल खंभात की खाड़ी से समुद्री व्यापार करता था। इसकी खुदाई एस. आर. राव ने कराई।
  - id: history-022
    topicId: early-india
    level: medium
    en:
      stem: Where was the first Buddhist council held?
      options: [Rajagriha, Vaishali, Pataliputra, Kundalavana]
      solution: It met at Rajagriha under Ajatashatru soon after the Buddha's death. The second council met at Vaishali.
    hi:
      stem: प्रथम बौद्ध संगीति कहाँ हुई थी?
      options: [राजगृह, वैशाली, पाटलिपुत्र, कुंडलवन]
      solution: यह बुद्ध के महापरिनिर्वाण के तुरंत बाद अजातशत्रु के समय राजगृह में हुई। दूसरी संगीति वैशाली में हुई।
  - id: history-023
    topicId: early-india
    level: medium
    en:
      stem: The words ‘Satyameva Jayate’ come from which Upanishad?
      options: [Mundaka, Katha, Chandogya, Brihadaranyaka]
      solution: The motto, meaning ‘truth alone triumphs’, is from the Mundaka Upanishad. The Katha Upanishad tells the story of Nachiketa.
    hi:
      stem: ‘सत्यमेव जयते’ किस उपनिषद से लिया गया है?
      options: [मुंडक, कठ, छांदोग्य, बृहदारण्यक]
      solution: ‘सत्य की ही जीत होती है’ अर्थ वाला यह वाक्य मुंडक उपनिषद का है। कठ उपनिषद में नचिकेता की कथा है।
  - id: history-024
    topicId: early-india
    level: medium
    en:
      stem: Bimbisara of Magadha belonged to which dynasty?
      options: [Haryanka, Shishunaga, Nanda, Kanva]
      solution: Bimbisara of the Haryanka dynasty was a contemporary of the Buddha. He enlarged Magadha through marriages and the conquest of Anga.
    hi:
      stem: मगध का राजा बिंबिसार किस वंश का था?
      options: [हर्यंक, शिशुनाग, नंद, कण्व]
      solution: हर्यंक वंश का बिंबिसार बुद्ध का समकालीन था। उसने वैवाहिक संबंधों और अंग की विजय से मगध का विस्तार किया।
  - id: history-025
    topicId: early-india
    level: medium
    en:
      stem: In which language is the Tripitaka of Theravada Buddhism preserved?
      options: [Pali, Sanskrit, Ardhamagadhi, Apabhramsha]
      solution: Its three parts, Vinaya, Sutta and Abhidhamma, are in Pali. Ardhamagadhi is the language of the early Jain canon.
    hi:
      stem: थेरवाद बौद्ध धर्म के त्रिपिटक किस भाषा में हैं?
      options: [पालि, संस्कृत, अर्धमागधी, अपभ्रंश]
      solution: विनय, सुत्त और अभिधम्म, तीनों पिटक पालि में हैं। अर्धमागधी प्राचीन जैन आगमों की भाषा है।
  - id: history-026
    topicId: ancient-empires
    level: medium
    en:
      stem: Which Greek ruler sent Megasthenes to the Mauryan court?
      options: [Seleucus Nicator, Ptolemy Philadelphus, Antiochus Soter, Demetrius]
      solution: Seleucus sent him after making peace with Chandragupta Maurya. Megasthenes described India in his Indica.
    hi:
      stem: किस यूनानी शासक ने मेगस्थनीज़ को मौर्य दरबार में भेजा?
      options: [सेल्यूकस निकेटर, टॉलेमी फिलाडेल्फस, एंटियोकस सोटर, डेमेट्रियस]
      solution: चंद्रगुप्त मौर्य से संधि के बाद सेल्यूकस ने उसे भेजा। मेगस्थनीज़ ने इंडिका में भारत का वर्णन किया।
  - id: history-027
    topicId: ancient-empires
    level: medium
    en:
      stem: The Chinese pilgrim Fa-Hien came to India in whose reign?
      options: [Chandragupta II, Harshavardhana, Chandragupta Maurya, Kanishka]
      solution: Fa-Hien came to collect Buddhist texts in the reign of Chandragupta II Vikramaditya. Hiuen Tsang came later, under Harsha.
    hi:
      stem: चीनी यात्री फाह्यान किसके शासनकाल में भारत आया?
      options: [चंद्रगुप्त द्वितीय, हर्षवर्धन, चंद्रगुप्त मौर्य, कनिष्क]
      solution: फाह्यान बौद्ध ग्रंथों की खोज में चंद्रगुप्त द्वितीय विक्रमादित्य के समय आया। ह्वेनसांग बाद में हर्ष के समय आया।
  - id: history-028
    topicId: ancient-empires
    level: medium
    en:
      stem: Which king halted Harshavardhana's advance into the Deccan?
      options: [Pulakeshin II, Narasimhavarman I, Dantidurga, Amoghavarsha I]
      solution: The Chalukya king Pulakeshin II checked Harsha near the Narmada. The Aihole inscription records the victory.
    hi:
      stem: किस राजा ने हर्षवर्धन को दक्कन की ओर बढ़ने से रोका?
      options: [पुलकेशिन द्वितीय, नरसिंहवर्मन प्रथम, दंतिदुर्ग, अमोघवर्ष प्रथम]
      solution: चालुक्य राजा पुलकेशिन द्वितीय ने नर्मदा के पास हर्ष को रोका। ऐहोल अभिलेख में इस विजय का उल्लेख है।
  - id: history-029
    topicId: ancient-empires
    level: medium
    en:
      stem: Who deciphered the Brahmi script of Ashoka's edicts?
      options: [James Prinsep, John Marshall, William Jones, Mortimer Wheeler]
      solution: James Prinsep read the script in 1837. William Jones is known for founding the Asiatic Society.
    hi:
      stem: अशोक के अभिलेखों की ब्राह्मी लिपि को सबसे पहले किसने पढ़ा?
      options: [जेम्स प्रिंसेप, जॉन मार्शल, विलियम जोन्स, मॉर्टिमर व्हीलर]
      solution: जेम्स प्रिंसेप ने 1837 में यह लिपि पढ़ी। विलियम जोन्स एशियाटिक सोसाइटी की स्थापना के लिए जाने जाते हैं।
  - id: history-030
    topicId: ancient-empires
    level: medium
    en:
      stem: Which Chola king took the title ‘Gangaikonda’?
      options: [Rajendra I, Rajaraja I, Parantaka I, Kulottunga I]
      solution: Rajendra I took it after his army reached the Ganga. He also sent a navy against Srivijaya.
    hi:
      stem: किस चोल राजा ने ‘गंगैकोंड’ की उपाधि धारण की?
      options: [राजेंद्र प्रथम, राजराज प्रथम, परांतक प्रथम, कुलोत्तुंग प्रथम]
      solution: सेना के गंगा तक पहुँचने पर राजेंद्र प्रथम ने यह उपाधि ली। उसने श्रीविजय के विरुद्ध नौसेना भी भेजी।
  - id: history-031
    topicId: sultanate-period
    level: medium
    en:
      stem: Which Sultan of Delhi fixed the prices of grain, cloth and horses?
      options: [Alauddin Khalji, Ghiyasuddin Balban, Firuz Shah Tughlaq, Bahlul Lodi]
      solution: Alauddin controlled prices so that he could keep a large army on modest pay. An officer called shahna watched each market.
    hi:
      stem: दिल्ली के किस सुल्तान ने अनाज, कपड़े और घोड़ों के मूल्य निश्चित किए?
      options: [अलाउद्दीन खिलजी, गयासुद्दीन बलबन, फिरोज़ शाह तुगलक, बहलोल लोदी]
      solution: कम वेतन पर बड़ी सेना रखने के लिए अलाउद्दीन ने मूल्य नियंत्रित किए। शहना नामक अधिकारी बाज़ार पर नज़र रखता था।
  - id: history-032
    topicId: sultanate-period
    level: medium
    en:
      stem: The traveller Ibn Battuta came from which country?
      options: [Morocco, Persia, Egypt, Uzbekistan]
      solution: Ibn Battuta of Tangier in Morocco served as a judge in Tughlaq Delhi. His travel account is the Rihla.
    hi:
      stem: यात्री इब्न बतूता किस देश का निवासी था?
      options: [मोरक्को, फ़ारस, मिस्र, उज़्बेकिस्तान]
      solution: मोरक्को के तैंजियर का इब्न बतूता तुगलक काल में दिल्ली का काज़ी रहा। उसका यात्रा-वृत्तांत रिहला है।
  - id: history-033
    topicId: sultanate-period
    level: medium
    en:
      stem: Which Sultan introduced the court customs of sijda and paibos?
      options: [Balban, Iltutmish, Aibak, Khizr Khan]
      solution: Balban used prostration and kissing the feet to raise the crown above the nobles. He called himself the shadow of God.
    hi:
      stem: दरबार में सिजदा और पाबोस की प्रथा किस सुल्तान ने शुरू की?
      options: [बलबन, इल्तुतमिश, ऐबक, खिज्र खाँ]
      solution: बलबन ने सुल्तान को अमीरों से ऊपर दिखाने के लिए झुकने और पैर चूमने की प्रथा चलाई। वह स्वयं को ईश्वर की छाया कहता था।
  - id: history-034
    topicId: sultanate-period
    level: medium
    en:
      stem: In which year did Timur sack Delhi?
      options: ["1398", "1298", "1351", "1451"]
      solution: Timur sacked Delhi in 1398 in the reign of Nasiruddin Mahmud Tughlaq. The Tughlaqs never recovered.
    hi:
      stem: तैमूर ने दिल्ली को किस वर्ष लूटा?
      options: ["1398", "1298", "1351", "1451"]
      solution: तैमूर ने 1398 में नासिरुद्दीन महमूद तुगलक के समय दिल्ली लूटी। इसके बाद तुगलक वंश सँभल नहीं सका।
  - id: history-035
    topicId: sultanate-period
    level: medium
    en:
      stem: The eight Telugu poets called Ashtadiggajas adorned whose court?
      options: [Krishnadevaraya, Saluva Narasimha, Prataparudra, Devaraya I]
      solution: Krishnadevaraya of the Tuluva dynasty patronised them. Allasani Peddana was the foremost of the eight.
    hi:
      stem: अष्टदिग्गज कहलाने वाले आठ तेलुगु कवि किसके दरबार में थे?
      options: [कृष्णदेव राय, सालुव नरसिंह, प्रतापरुद्र, देवराय प्रथम]
      solution: तुलुव वंश के कृष्णदेव राय इनके संरक्षक थे। आठों में अल्लसानि पेद्दन प्रमुख थे।
  - id: history-036
    topicId: mughals-and-marathas
    level: medium
    en:
      stem: Which of Akbar's officers designed the dahsala revenue system?
      options: [Todar Mal, Man Singh, Abul Fazl, Bairam Khan]
      solution: Todar Mal fixed the land revenue on the average produce and prices of ten years. The system began in 1580.
    hi:
      stem: अकबर के किस अधिकारी ने दहसाला राजस्व व्यवस्था तैयार की?
      options: [टोडरमल, मानसिंह, अबुल फ़ज़ल, बैरम खाँ]
      solution: टोडरमल ने दस वर्षों की औसत उपज और मूल्यों पर भू-राजस्व तय किया। यह व्यवस्था 1580 में लागू हुई।
  - id: history-037
    topicId: mughals-and-marathas
    level: medium
    en:
      stem: At which fort was Shivaji crowned Chhatrapati?
      options: [Raigad, Shivneri, Pratapgad, Sinhagad]
      solution: Gaga Bhatt crowned Shivaji at Raigad in 1674. Shivneri is his birthplace.
    hi:
      stem: शिवाजी का छत्रपति के रूप में राज्याभिषेक किस दुर्ग में हुआ?
      options: [रायगढ़, शिवनेरी, प्रतापगढ़, सिंहगढ़]
      solution: गागा भट्ट ने 1674 में रायगढ़ में शिवाजी का राज्याभिषेक कराया। शिवनेरी उनका जन्मस्थान है।
  - id: history-038
    topicId: mughals-and-marathas
    level: medium
    en:
      stem: Who defeated the Marathas in the third battle of Panipat?
      options: [Ahmad Shah Abdali, Nadir Shah Afshar, Alivardi Khan, Nizam-ul-Mulk]
      solution: Abdali defeated the Maratha army of Sadashivrao Bhau in 1761. Balaji Baji Rao was then the Peshwa.
    hi:
      stem: पानीपत के तृतीय युद्ध में मराठों को किसने हराया?
      options: [अहमद शाह अब्दाली, नादिर शाह अफ़शार, अलीवर्दी खाँ, निज़ाम-उल-मुल्क]
      solution: अब्दाली ने 1761 में सदाशिवराव भाऊ की मराठा सेना को हराया। उस समय बालाजी बाजीराव पेशवा थे।
  - id: history-039
    topicId: mughals-and-marathas
    level: medium
    en:
      stem: Sir Thomas Roe came as English ambassador to which emperor?
      options: [Jahangir, Akbar, Shah Jahan, Aurangzeb]
      solution: King James I sent Roe to Jahangir in 1615 to seek trading rights. William Hawkins had visited the same court earlier.
    hi:
      stem: सर टॉमस रो किस बादशाह के दरबार में अंग्रेज़ राजदूत बनकर आया?
      options: [जहाँगीर, अकबर, शाहजहाँ, औरंगज़ेब]
      solution: जेम्स प्रथम ने व्यापारिक अधिकारों के लिए रो को 1615 में जहाँगीर के पास भेजा। विलियम हॉकिंस इसी दरबार में पहले आ चुका था।
  - id: history-040
    topicId: mughals-and-marathas
    level: medium
    en:
      stem: Who defeated Humayun in the battle of Chausa?
      options: [Sher Shah Suri, Bahadur Shah of Gujarat, Mahmud Lodi, Kamran Mirza]
      solution: Sher Shah won at Chausa in 1539 and at Kannauj the next year. Humayun then went into exile.
    hi:
      stem: चौसा के युद्ध में हुमायूँ को किसने हराया?
      options: [शेरशाह सूरी, गुजरात का बहादुर शाह, महमूद लोदी, कामरान मिर्ज़ा]
      solution: शेरशाह 1539 में चौसा में और अगले वर्ष कन्नौज में जीता। इसके बाद हुमायूँ को देश छोड़ना पड़ा।
  - id: history-041
    topicId: early-india
    level: hard
    en:
      stem: Which Harappan city was laid out in three parts and had large rock-cut reservoirs?
      options: [Dholavira, Kalibangan, Surkotada, Chanhudaro]
      solution: Dholavira in Kachchh had a citadel, a middle town and a lower town. Most other Harappan cities had two parts.
    hi:
      stem: कौन-सा हड़प्पाई नगर तीन भागों में बँटा था और वहाँ चट्टान काटकर बड़े जलाशय बनाए गए थे?
      options: [धौलावीरा, कालीबंगा, सुरकोटदा, चन्हूदड़ो]
      solution: कच्छ के धौलावीरा में दुर्ग, मध्य नगर और निचला नगर थे। अधिकांश अन्य हड़प्पाई नगरों के दो भाग थे।
  - id: history-042
    topicId: early-india
    level: hard
    en:
      stem: The Battle of the Ten Kings was fought on the Parushni. What is this river called today?
      options: [Ravi, Jhelum, Chenab, Beas]
      solution: King Sudas of the Bharatas won on the Parushni, today's Ravi. The Jhelum was Vitasta, the Chenab Asikni and the Beas Vipash.
    hi:
      stem: दाशराज्ञ युद्ध परुष्णी के तट पर हुआ था। इस नदी का वर्तमान नाम क्या है?
      options: [रावी, झेलम, चिनाब, ब्यास]
      solution: भरत जन के राजा सुदास परुष्णी यानी रावी के तट पर जीते। झेलम को वितस्ता, चिनाब को असिक्नी और ब्यास को विपाशा कहते थे।
  - id: history-043
    topicId: early-india
    level: hard
    en:
      stem: Which mahajanapada lay south of the Vindhyas, on the Godavari?
      options: [Ashmaka, Avanti, Kamboja, Shurasena]
      solution: Ashmaka, with its capital at Potana, was the southernmost of the sixteen mahajanapadas. Avanti lay in Malwa.
    hi:
      stem: कौन-सा महाजनपद विंध्य के दक्षिण में गोदावरी के तट पर था?
      options: [अश्मक, अवंति, कंबोज, शूरसेन]
      solution: पोतन राजधानी वाला अश्मक सोलह महाजनपदों में सबसे दक्षिणी था। अवंति मालवा में था।
  - id: history-044
    topicId: early-india
    level: hard
    en:
      stem: Makkhali Gosala was the leading teacher of which sect?
      options: [Ajivika, Lokayata, Pashupata, Mahasanghika]
      solution: The Ajivikas held that fate (niyati) decides everything. Ashoka gave them caves in the Barabar hills.
    hi:
      stem: मक्खलि गोसाल किस संप्रदाय के प्रमुख आचार्य थे?
      options: [आजीवक, लोकायत, पाशुपत, महासांघिक]
      solution: आजीवक मानते थे कि सब कुछ नियति से तय होता है। अशोक ने उन्हें बराबर पहाड़ी की गुफाएँ दान कीं।
  - id: history-045
    topicId: early-india
    level: hard
    en:
      stem: Which Neolithic site is known for its pit dwellings?
      options: [Burzahom, Chirand, Daojali Hading, Paiyampalli]
      solution: People at Burzahom in Kashmir lived in pits that kept out the cold. Some were buried with their dogs.
    hi:
      stem: कौन-सा नवपाषाणिक स्थल गर्त-आवासों के लिए प्रसिद्ध है?
      options: [बुर्ज़होम, चिरांद, दाओजली हेडिंग, पैयमपल्ली]
      solution: कश्मीर के बुर्ज़होम में लोग ठंड से बचने के लिए गड्ढों में रहते थे। यहाँ मनुष्य के साथ कुत्ते दफ़नाने के साक्ष्य भी मिले हैं।
  - id: history-046
    topicId: ancient-empires
    level: hard
    en:
      stem: The Hathigumpha inscription records the deeds of which king?
      options: [Kharavela, Rudradaman, Pushyamitra, Yashodharman]
      solution: This Prakrit inscription at Udayagiri in Odisha describes the reign of Kharavela, a patron of Jainism, year by year.
    hi:
      stem: हाथीगुम्फा अभिलेख में किस राजा की उपलब्धियाँ दर्ज हैं?
      options: [खारवेल, रुद्रदामन, पुष्यमित्र, यशोधर्मन]
      solution: ओडिशा के उदयगिरि का यह प्राकृत अभिलेख जैन धर्म के संरक्षक खारवेल के शासन का वर्षवार विवरण देता है।
  - id: history-047
    topicId: ancient-empires
    level: hard
    en:
      stem: The Uttaramerur inscriptions are the chief source for which feature of Chola rule?
      options: [Village assemblies, Naval expeditions, Trade with China, Royal succession]
      solution: They date from Parantaka I's reign and tell how members of village committees were chosen by drawing lots from a pot.
    hi:
      stem: उत्तरमेरूर अभिलेख चोल शासन के किस पक्ष के मुख्य स्रोत हैं?
      options: [ग्राम सभाएँ, नौसैनिक अभियान, चीन से व्यापार, राजकीय उत्तराधिकार]
      solution: परांतक प्रथम के समय के ये अभिलेख बताते हैं कि ग्राम समितियों के सदस्य घड़े से पर्ची निकालकर चुने जाते थे।
  - id: history-048
    topicId: ancient-empires
    level: hard
    en:
      stem: Which Mauryan official headed the assessment and collection of revenue?
      options: [Samaharta, Sannidhata, Sitadhyaksha, Antapala]
      solution: The Samaharta collected the revenue and the Sannidhata kept the treasury. The Sitadhyaksha managed the crown's farms.
    hi:
      stem: मौर्य प्रशासन में राजस्व के निर्धारण और संग्रह का प्रमुख अधिकारी कौन था?
      options: [समाहर्ता, सन्निधाता, सीताध्यक्ष, अंतपाल]
      solution: समाहर्ता राजस्व एकत्र करता था और सन्निधाता कोषाध्यक्ष था। सीताध्यक्ष राजकीय खेती देखता था।
  - id: history-049
    topicId: ancient-empires
    level: hard
    en:
      stem: Who founded the Vikramashila monastic university?
      options: [Dharmapala, Kumaragupta I, Mihira Bhoja, Ballala Sena]
      solution: The Pala king Dharmapala founded it near today's Bhagalpur. Nalanda is credited to Kumaragupta I.
    hi:
      stem: विक्रमशिला महाविहार की स्थापना किसने की?
      options: [धर्मपाल, कुमारगुप्त प्रथम, मिहिर भोज, बल्लाल सेन]
      solution: पाल राजा धर्मपाल ने इसे आज के भागलपुर के पास बनवाया। नालंदा का श्रेय कुमारगुप्त प्रथम को दिया जाता है।
  - id: history-050
    topicId: ancient-empires
    level: hard
    en:
      stem: The Besnagar pillar of the Greek envoy Heliodorus honours which deity?
      options: [Vasudeva, Shiva, Surya, Kartikeya]
      solution: Heliodorus raised this Garuda pillar near Vidisha and called himself a Bhagavata, a devotee of Vasudeva.
    hi:
      stem: यूनानी राजदूत हेलियोडोरस का बेसनगर स्तंभ किस देवता को समर्पित है?
      options: [वासुदेव, शिव, सूर्य, कार्तिकेय]
      solution: हेलियोडोरस ने विदिशा के पास यह गरुड़ स्तंभ बनवाया और स्वयं को भागवत यानी वासुदेव का भक्त कहा।
  - id: history-051
    topicId: sultanate-period
    level: hard
    en:
      stem: In the Delhi Sultanate, the Diwan-i-Arz dealt with which subject?
      options: [The army, Land revenue, Royal letters, Religious grants]
      solution: Its head, the Ariz-i-Mamalik, recruited, inspected and paid the troops. Royal letters came under the Diwan-i-Insha.
    hi:
      stem: दिल्ली सल्तनत में दीवान-ए-अर्ज़ का संबंध किस विषय से था?
      options: [सेना, भू-राजस्व, शाही पत्राचार, धार्मिक अनुदान]
      solution: इसका प्रमुख आरिज़-ए-ममालिक सैनिकों की भर्ती, निरीक्षण और वेतन देखता था। शाही पत्राचार दीवान-ए-इंशा के अधीन था।
  - id: history-052
    topicId: sultanate-period
    level: hard
    en:
      stem: Which Sultan made the silver tanka and the copper jital the standard coins?
      options: [Iltutmish, Qutbuddin Aibak, Jalaluddin Khalji, Sikandar Lodi]
      solution: Iltutmish standardised these coins. He also organised the iqta system and a body of forty Turkish nobles.
    hi:
      stem: किस सुल्तान ने चाँदी के टंका और ताँबे के जीतल को मानक सिक्के बनाया?
      options: [इल्तुतमिश, कुतुबुद्दीन ऐबक, जलालुद्दीन खिलजी, सिकंदर लोदी]
      solution: इल्तुतमिश ने इन सिक्कों को मानक रूप दिया। उसने इक्ता व्यवस्था और चालीस तुर्क सरदारों का दल भी संगठित किया।
  - id: history-053
    topicId: sultanate-period
    level: hard
    en:
      stem: Mahmud Gawan was the chief minister of which state?
      options: [Bahmani sultanate, Jaunpur sultanate, Gujarat sultanate, Malwa sultanate]
      solution: Gawan divided the Bahmani kingdom into eight provinces and built a famous madrasa at Bidar.
    hi:
      stem: महमूद गवाँ किस राज्य का प्रधानमंत्री था?
      options: [बहमनी सल्तनत, जौनपुर सल्तनत, गुजरात सल्तनत, मालवा सल्तनत]
      solution: गवाँ ने बहमनी राज्य को आठ प्रांतों में बाँटा और बीदर में प्रसिद्ध मदरसा बनवाया।
  - id: history-054
    topicId: sultanate-period
    level: hard
    en:
      stem: Which ruler of Kashmir was called ‘Bud Shah’ and is known for religious tolerance?
      options: [Zain-ul-Abidin, Sikandar Shah, Shah Mir, Yusuf Shah Chak]
      solution: Zain-ul-Abidin recalled the Pandits who had left and had Sanskrit works translated. Bud Shah means great king.
    hi:
      stem: धार्मिक सहिष्णुता के लिए प्रसिद्ध कश्मीर का कौन-सा शासक ‘बड़शाह’ कहलाया?
      options: [ज़ैन-उल-आबिदीन, सिकंदर शाह, शाह मीर, यूसुफ़ शाह चक]
      solution: ज़ैन-उल-आबिदीन ने घाटी छोड़ चुके पंडितों को वापस बुलाया और संस्कृत ग्रंथों का अनुवाद कराया। बड़शाह का अर्थ महान राजा है।
  - id: history-055
    topicId: sultanate-period
    level: hard
    en:
      stem: Who led the Vijayanagara army in the battle of Talikota?
      options: [Rama Raya, Achyuta Raya, Vira Narasimha, Devaraya II]
      solution: The regent Rama Raya was defeated and killed by the allied Deccan sultanates in 1565. The capital was then sacked.
    hi:
      stem: तालीकोटा के युद्ध में विजयनगर की सेना का नेतृत्व किसने किया?
      options: [रामराय, अच्युत राय, वीर नरसिंह, देवराय द्वितीय]
      solution: राज्य के संरक्षक रामराय 1565 में दक्कनी सल्तनतों के संघ से हारे और मारे गए। इसके बाद राजधानी लूट ली गई।
  - id: history-056
    topicId: mughals-and-marathas
    level: hard
    en:
      stem: With whom did Shivaji negotiate the Treaty of Purandar in 1665?
      options: [Jai Singh, Shaista Khan, Afzal Khan, Jaswant Singh]
      solution: Mirza Raja Jai Singh acted for Aurangzeb. Shivaji gave up 23 forts and visited Agra the next year.
    hi:
      stem: शिवाजी ने 1665 में पुरंदर की संधि किसके साथ की?
      options: [जयसिंह, शाइस्ता खाँ, अफ़ज़ल खाँ, जसवंत सिंह]
      solution: मिर्ज़ा राजा जयसिंह ने औरंगज़ेब की ओर से संधि की। शिवाजी ने 23 किले सौंपे और अगले वर्ष आगरा गए।
  - id: history-057
    topicId: mughals-and-marathas
    level: hard
    en:
      stem: In Akbar's land classification, what was land cultivated every year called?
      options: [Polaj, Parauti, Chachar, Banjar]
      solution: Polaj was never left fallow. Parauti rested briefly, chachar for three or four years and banjar for five or more.
    hi:
      stem: अकबर के भूमि-वर्गीकरण में हर वर्ष जोती जाने वाली भूमि क्या कहलाती थी?
      options: [पोलज, परौती, चाचर, बंजर]
      solution: पोलज कभी खाली नहीं छोड़ी जाती थी। परौती थोड़े समय, चाचर तीन-चार वर्ष और बंजर पाँच या अधिक वर्ष खाली रहती थी।
  - id: history-058
    topicId: mughals-and-marathas
    level: hard
    en:
      stem: Which minister of Shivaji's Ashtapradhan looked after foreign affairs?
      options: [Sumant, Amatya, Sachiv, Panditrao]
      solution: The Sumant, or Dabir, dealt with other states. The Amatya handled finance and the Panditrao religious matters.
    hi:
      stem: शिवाजी के अष्टप्रधान में विदेश मामले कौन देखता था?
      options: [सुमंत, अमात्य, सचिव, पंडितराव]
      solution: सुमंत या दबीर दूसरे राज्यों से संबंध देखता था। अमात्य वित्त और पंडितराव धार्मिक कार्य सँभालता था।
  - id: history-059
    topicId: mughals-and-marathas
    level: hard
    en:
      stem: Which Mughal prince translated the Upanishads into Persian as Sirr-i-Akbar?
      options: [Dara Shikoh, Murad Bakhsh, Shah Shuja, Khusrau Mirza]
      solution: Dara Shikoh, Shah Jahan's eldest son, made the translation with the help of pandits. He also wrote Majma-ul-Bahrain.
    hi:
      stem: किस मुगल शहज़ादे ने उपनिषदों का फ़ारसी अनुवाद ‘सिर्र-ए-अकबर’ नाम से किया?
      options: [दारा शिकोह, मुराद बख्श, शाह शुजा, खुसरो मिर्ज़ा]
      solution: शाहजहाँ के बड़े पुत्र दारा शिकोह ने पंडितों की सहायता से यह अनुवाद किया। मज्म-उल-बहरैन भी उसी की रचना है।
  - id: history-060
    topicId: mughals-and-marathas
    level: hard
    en:
      stem: Which Ahom commander defeated the Mughals at Saraighat?
      options: [Lachit Borphukan, Badan Chandra Borphukan, Chilarai, Sukapha]
      solution: Lachit won this river battle on the Brahmaputra in 1671 against the Mughal force of Ram Singh.
    hi:
      stem: किस अहोम सेनापति ने सरायघाट में मुगलों को हराया?
      options: [लाचित बरफुकन, बदनचंद्र बरफुकन, चिलाराय, सुकाफा]
      solution: लाचित ने 1671 में ब्रह्मपुत्र पर हुए इस नौयुद्ध में रामसिंह की मुगल सेना को हराया।
  - id: history-061
    topicId: early-india
    level: advanced
    en:
      stem: |-
        Which statements about the Harappans are correct?
        1. Most of their seals were made of steatite.
        2. They grew cotton.
        3. They used silver coins in trade.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Steatite seals and traces of cotton are well attested. The Harappans had no coins; punch-marked coins appeared in the age of the mahajanapadas.
    hi:
      stem: |-
        हड़प्पावासियों के बारे में कौन-से कथन सही हैं?
        1. उनकी अधिकांश मुहरें सेलखड़ी की थीं।
        2. वे कपास उगाते थे।
        3. वे व्यापार में चाँदी के सिक्के चलाते थे।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: सेलखड़ी की मुहरों और कपास के प्रमाण मिले हैं। हड़प्पा में सिक्के नहीं थे; आहत सिक्के महाजनपद काल में चले।
  - id: history-062
    topicId: early-india
    level: advanced
    en:
      stem: Which Vedanga is NOT correctly matched with its subject?
      options: [Kalpa – Astronomy, Shiksha – Phonetics, Nirukta – Etymology, Chhanda – Metre]
      solution: Kalpa deals with ritual. Astronomy is the subject of Jyotisha, and Vyakarana completes the six Vedangas.
    hi:
      stem: कौन-सा वेदांग अपने विषय से सुमेलित नहीं है?
      options: [कल्प – खगोल विद्या, शिक्षा – उच्चारण, निरुक्त – शब्द-व्युत्पत्ति, छंद – पद्य-रचना]
      solution: कल्प का विषय कर्मकांड है। खगोल विद्या ज्योतिष का विषय है और छठा वेदांग व्याकरण है।
  - id: history-063
    topicId: early-india
    level: advanced
    en:
      stem: |-
        Arrange these events of the Buddha's life in order.
        1. Dharmachakrapravartana
        2. Mahabhinishkramana
        3. Mahaparinirvana
        4. Sambodhi
      options: ["2, 4, 1, 3", "4, 2, 3, 1", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: He left home (Mahabhinishkramana), gained enlightenment (Sambodhi), gave the first sermon (Dharmachakrapravartana) and passed away (Mahaparinirvana).
    hi:
      stem: |-
        बुद्ध के जीवन की इन घटनाओं को क्रम में रखिए।
        1. धर्मचक्रप्रवर्तन
        2. महाभिनिष्क्रमण
        3. महापरिनिर्वाण
        4. संबोधि
      options: ["2, 4, 1, 3", "4, 2, 3, 1", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: क्रम है गृहत्याग (महाभिनिष्क्रमण), ज्ञान-प्राप्ति (संबोधि), प्रथम उपदेश (धर्मचक्रप्रवर्तन) और देहत्याग (महापरिनिर्वाण)।
  - id: history-064
    topicId: early-india
    level: advanced
    en:
      stem: |-
        Which statements about Jainism are correct?
        1. It accepts a God who created the world.
        2. It teaches anekantavada.
        3. Its three jewels are right faith, knowledge and conduct.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: Jainism holds that the universe is eternal and has no creator. Anekantavada says that reality has many sides, and the three jewels lead to liberation.
    hi:
      stem: |-
        जैन धर्म के बारे में कौन-से कथन सही हैं?
        1. यह सृष्टिकर्ता ईश्वर को मानता है।
        2. यह अनेकांतवाद की शिक्षा देता है।
        3. सम्यक् दर्शन, ज्ञान और चरित्र इसके त्रिरत्न हैं।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: जैन धर्म सृष्टि को अनादि मानता है, किसी की रचना नहीं। अनेकांतवाद के अनुसार सत्य के अनेक पक्ष हैं और त्रिरत्न मोक्ष का मार्ग हैं।
  - id: history-065
    topicId: early-india
    level: advanced
    en:
      stem: |-
        Which pairs of Harappan site and state are correctly matched?
        1. Rakhigarhi – Haryana
        2. Daimabad – Gujarat
        3. Kalibangan – Rajasthan
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, "1, 2 and 3"]
      solution: Daimabad is in Maharashtra, on the Pravara. Rakhigarhi is in Hisar district and Kalibangan in Hanumangarh district.
    hi:
      stem: |-
        हड़प्पाई स्थल और राज्य के कौन-से युग्म सुमेलित हैं?
        1. राखीगढ़ी – हरियाणा
        2. दैमाबाद – गुजरात
        3. कालीबंगा – राजस्थान
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, "1, 2 और 3"]
      solution: दैमाबाद महाराष्ट्र में प्रवरा नदी पर है। राखीगढ़ी हिसार ज़िले में और कालीबंगा हनुमानगढ़ ज़िले में है।
  - id: history-066
    topicId: ancient-empires
    level: advanced
    en:
      stem: |-
        Arrange these dynasties of Magadha from earliest to latest.
        1. Shunga
        2. Nanda
        3. Kanva
        4. Maurya
      options: ["2, 4, 1, 3", "2, 4, 3, 1", "4, 2, 1, 3", "4, 2, 3, 1"]
      solution: The Mauryas replaced the Nandas. Pushyamitra Shunga killed the last Maurya, and Vasudeva Kanva overthrew the last Shunga.
    hi:
      stem: |-
        मगध के इन राजवंशों को कालक्रम में रखिए।
        1. शुंग
        2. नंद
        3. कण्व
        4. मौर्य
      options: ["2, 4, 1, 3", "2, 4, 3, 1", "4, 2, 1, 3", "4, 2, 3, 1"]
      solution: नंदों के बाद मौर्य आए। पुष्यमित्र शुंग ने अंतिम मौर्य को मारा और वसुदेव कण्व ने अंतिम शुंग को हटाया।
  - id: history-067
    topicId: ancient-empires
    level: advanced
    en:
      stem: |-
        Match each Sangam kingdom with its emblem.
        Kingdoms: 1. Chera, 2. Chola, 3. Pandya
        Emblems: a. Fish, b. Bow, c. Tiger
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c"]
      solution: The Cheras of Vanji used the bow, the Cholas of Uraiyur the tiger and the Pandyas of Madurai the fish.
    hi:
      stem: |-
        संगमकालीन राज्यों को उनके राजचिह्न से सुमेलित कीजिए।
        राज्य: 1. चेर, 2. चोल, 3. पांड्य
        चिह्न: a. मछली, b. धनुष, c. बाघ
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c"]
      solution: वंजि के चेरों का चिह्न धनुष, उरैयूर के चोलों का बाघ और मदुरै के पांड्यों का मछली था।
  - id: history-068
    topicId: ancient-empires
    level: advanced
    en:
      stem: |-
        Which statements about the Gupta period are correct?
        1. Gold coins were called dinara.
        2. Provinces were called bhukti.
        3. Skandagupta repelled the Hunas.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: Gupta inscriptions use dinara for gold coins and bhukti for a province under an uparika. The Bhitari pillar records Skandagupta's victory over the Hunas.
    hi:
      stem: |-
        गुप्त काल के बारे में कौन-से कथन सही हैं?
        1. सोने के सिक्के दीनार कहलाते थे।
        2. प्रांत भुक्ति कहलाते थे।
        3. स्कंदगुप्त ने हूणों को खदेड़ा।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: गुप्त अभिलेखों में स्वर्ण मुद्रा को दीनार और उपरिक के अधीन प्रांत को भुक्ति कहा गया है। भितरी स्तंभलेख में स्कंदगुप्त की हूण-विजय दर्ज है।
  - id: history-069
    topicId: ancient-empires
    level: advanced
    en:
      stem: Which dynasty is NOT correctly matched with its capital?
      options: [Rashtrakuta – Vatapi, Pallava – Kanchipuram, Hoysala – Dwarasamudra, Kakatiya – Warangal]
      solution: The Rashtrakutas ruled from Manyakheta. Vatapi, today's Badami, was the capital of the early Chalukyas.
    hi:
      stem: कौन-सा राजवंश अपनी राजधानी से सुमेलित नहीं है?
      options: [राष्ट्रकूट – वातापी, पल्लव – कांचीपुरम, होयसल – द्वारसमुद्र, काकतीय – वारंगल]
      solution: राष्ट्रकूटों की राजधानी मान्यखेट थी। वातापी यानी आज का बादामी आरंभिक चालुक्यों की राजधानी था।
  - id: history-070
    topicId: ancient-empires
    level: advanced
    en:
      stem: |-
        Which of these statements about the Satavahanas is or are correct?
        1. Several kings were named after their mothers.
        2. Their inscriptions are mainly in Tamil.
        3. They issued mostly gold coins.
      options: [1 only, 1 and 3 only, 1 and 2 only, 2 and 3 only]
      solution: Gautamiputra and Vasishthiputra are names taken from mothers. Their official language was Prakrit, and their coins were mostly of lead and copper.
    hi:
      stem: |-
        सातवाहनों के बारे में कौन-सा/से कथन सही है/हैं?
        1. कई राजाओं के नाम माता के नाम पर थे।
        2. उनके अभिलेख मुख्यतः तमिल में हैं।
        3. उन्होंने अधिकतर सोने के सिक्के चलाए।
      options: [केवल 1, केवल 1 और 3, केवल 1 और 2, केवल 2 और 3]
      solution: गौतमीपुत्र और वासिष्ठीपुत्र मातृनाम हैं। उनकी राजभाषा प्राकृत थी और उनके सिक्के अधिकतर सीसे व ताँबे के थे।
  - id: history-071
    topicId: sultanate-period
    level: advanced
    en:
      stem: |-
        Arrange these dynasties of Delhi from earliest to latest.
        1. Sayyid
        2. Khalji
        3. Lodi
        4. Tughlaq
      options: ["2, 4, 1, 3", "2, 4, 3, 1", "2, 3, 4, 1", "2, 1, 4, 3"]
      solution: The Khaljis came to power in 1290, the Tughlaqs in 1320, the Sayyids in 1414 and the Lodis in 1451.
    hi:
      stem: |-
        दिल्ली के इन राजवंशों को कालक्रम में रखिए।
        1. सैयद
        2. खिलजी
        3. लोदी
        4. तुगलक
      options: ["2, 4, 1, 3", "2, 4, 3, 1", "2, 3, 4, 1", "2, 1, 4, 3"]
      solution: खिलजी 1290 में, तुगलक 1320 में, सैयद 1414 में और लोदी 1451 में सत्ता में आए।
  - id: history-072
    topicId: sultanate-period
    level: advanced
    en:
      stem: |-
        Which of these did Firuz Shah Tughlaq do?
        1. Dug a network of irrigation canals
        2. Set up a department for slaves
        3. Introduced a token currency
      options: [1 and 2 only, 2 only, 1 and 3 only, 2 and 3 only]
      solution: Firuz dug canals from the Yamuna and the Sutlej and set up the Diwan-i-Bandagan. The token currency was his predecessor's experiment.
    hi:
      stem: |-
        फिरोज़ शाह तुगलक ने इनमें से कौन-से कार्य किए?
        1. सिंचाई की नहरें खुदवाईं
        2. दासों का विभाग बनाया
        3. सांकेतिक मुद्रा चलाई
      options: [केवल 1 और 2, केवल 2, केवल 1 और 3, केवल 2 और 3]
      solution: फिरोज़ ने यमुना और सतलुज से नहरें निकालीं और दीवान-ए-बंदगान बनाया। सांकेतिक मुद्रा उसके पूर्ववर्ती सुल्तान का प्रयोग था।
  - id: history-073
    topicId: sultanate-period
    level: advanced
    en:
      stem: |-
        Match each Deccan state with its dynasty.
        States: 1. Bijapur, 2. Golconda, 3. Ahmadnagar
        Dynasties: a. Nizam Shahi, b. Adil Shahi, c. Qutb Shahi
      options: ["1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b"]
      solution: The Adil Shahis ruled Bijapur, the Qutb Shahis Golconda and the Nizam Shahis Ahmadnagar. All arose from the Bahmani kingdom.
    hi:
      stem: |-
        दक्कन के राज्यों को उनके राजवंश से सुमेलित कीजिए।
        राज्य: 1. बीजापुर, 2. गोलकुंडा, 3. अहमदनगर
        वंश: a. निज़ामशाही, b. आदिलशाही, c. कुतुबशाही
      options: ["1-b, 2-c, 3-a", "1-b, 2-a, 3-c", "1-c, 2-b, 3-a", "1-c, 2-a, 3-b"]
      solution: बीजापुर में आदिलशाही, गोलकुंडा में कुतुबशाही और अहमदनगर में निज़ामशाही वंश था। तीनों बहमनी राज्य के टूटने से बने।
  - id: history-074
    topicId: sultanate-period
    level: advanced
    en:
      stem: |-
        Match each teacher with his doctrine.
        Teachers: 1. Ramanuja, 2. Madhva, 3. Vallabha
        Doctrines: a. Dvaita, b. Shuddhadvaita, c. Vishishtadvaita
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: Ramanuja taught Vishishtadvaita, Madhva Dvaita and Vallabha Shuddhadvaita. Advaita is Shankara's doctrine.
    hi:
      stem: |-
        आचार्यों को उनके दर्शन से सुमेलित कीजिए।
        आचार्य: 1. रामानुज, 2. मध्व, 3. वल्लभ
        दर्शन: a. द्वैत, b. शुद्धाद्वैत, c. विशिष्टाद्वैत
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: रामानुज ने विशिष्टाद्वैत, मध्व ने द्वैत और वल्लभ ने शुद्धाद्वैत का प्रतिपादन किया। अद्वैत शंकराचार्य का दर्शन है।
  - id: history-075
    topicId: sultanate-period
    level: advanced
    en:
      stem: |-
        Which of these visitors to Vijayanagara is or are correctly matched with a homeland?
        1. Niccolo de Conti – Portugal
        2. Abdur Razzaq – Egypt
        3. Domingo Paes – Portugal
      options: [3 only, 2 and 3 only, 1 and 3 only, 1 and 2 only]
      solution: Conti was a Venetian merchant from Italy. Abdur Razzaq came as the Persian ruler's envoy, and Paes was a Portuguese traveller.
    hi:
      stem: |-
        विजयनगर आए यात्रियों में कौन-सा/से अपने देश से सुमेलित है/हैं?
        1. निकोलो डी कोंटी – पुर्तगाल
        2. अब्दुर्रज़्ज़ाक – मिस्र
        3. डोमिंगो पेस – पुर्तगाल
      options: [केवल 3, केवल 2 और 3, केवल 1 और 3, केवल 1 और 2]
      solution: कोंटी इटली के वेनिस का व्यापारी था। अब्दुर्रज़्ज़ाक फ़ारस के शासक का दूत और पेस पुर्तगाली यात्री था।
  - id: history-076
    topicId: mughals-and-marathas
    level: advanced
    en:
      stem: |-
        Arrange these battles from earliest to latest.
        1. Samugarh
        2. Khanwa
        3. Karnal
        4. Ghaghra
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 4, 3, 1", "4, 2, 3, 1"]
      solution: Babur won at Khanwa in 1527 and Ghaghra in 1529. Aurangzeb won at Samugarh in 1658, and Nadir Shah at Karnal in 1739.
    hi:
      stem: |-
        इन युद्धों को कालक्रम में रखिए।
        1. सामूगढ़
        2. खानवा
        3. करनाल
        4. घाघरा
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 4, 3, 1", "4, 2, 3, 1"]
      solution: बाबर 1527 में खानवा और 1529 में घाघरा में जीता। औरंगज़ेब 1658 में सामूगढ़ में और नादिर शाह 1739 में करनाल में जीता।
  - id: history-077
    topicId: mughals-and-marathas
    level: advanced
    en:
      stem: |-
        Which of these statements about the mansabdari system is or are correct?
        1. Zat fixed an officer's personal rank and pay.
        2. A mansab passed by right from father to son.
        3. Sawar showed the horsemen he had to maintain.
      options: [1 and 3 only, 1 only, 2 and 3 only, 1 and 2 only]
      solution: Zat and sawar were the two ranks of a mansabdar. A mansab was not hereditary; the emperor granted, raised or withdrew it.
    hi:
      stem: |-
        मनसबदारी व्यवस्था के बारे में कौन-सा/से कथन सही है/हैं?
        1. ज़ात से अधिकारी का पद और वेतन तय होता था।
        2. मनसब पर पिता के बाद पुत्र का अधिकार होता था।
        3. सवार से उसके घुड़सवारों की संख्या तय होती थी।
      options: [केवल 1 और 3, केवल 1, केवल 2 और 3, केवल 1 और 2]
      solution: ज़ात और सवार मनसबदार के दो दर्जे थे। मनसब वंशानुगत नहीं था; बादशाह ही उसे देता, बढ़ाता या छीनता था।
  - id: history-078
    topicId: mughals-and-marathas
    level: advanced
    en:
      stem: Which Maratha house is NOT correctly matched with its seat?
      options: [Bhonsle – Dhar, Holkar – Indore, Scindia – Gwalior, Gaekwad – Baroda]
      solution: The Bhonsles of the Maratha confederacy ruled from Nagpur. Dhar was the seat of the Pawars.
    hi:
      stem: कौन-सा मराठा घराना अपने केंद्र से सुमेलित नहीं है?
      options: [भोंसले – धार, होल्कर – इंदौर, सिंधिया – ग्वालियर, गायकवाड़ – बड़ौदा]
      solution: मराठा संघ के भोंसले नागपुर से शासन करते थे। धार पवार घराने का केंद्र था।
  - id: history-079
    topicId: mughals-and-marathas
    level: advanced
    en:
      stem: |-
        Which statements about the Sikh Gurus are correct?
        1. Guru Arjan compiled the Adi Granth.
        2. Guru Ram Das founded Amritsar.
        3. Guru Tegh Bahadur was executed under Jahangir.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Guru Tegh Bahadur was executed in 1675 under Aurangzeb. It was Guru Arjan, the compiler of the Adi Granth, who was martyred under Jahangir.
    hi:
      stem: |-
        सिख गुरुओं के बारे में कौन-से कथन सही हैं?
        1. गुरु अर्जन देव ने आदि ग्रंथ का संकलन किया।
        2. गुरु रामदास ने अमृतसर बसाया।
        3. गुरु तेग बहादुर जहाँगीर के समय शहीद हुए।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: गुरु तेग बहादुर 1675 में औरंगज़ेब के समय शहीद हुए। जहाँगीर के समय आदि ग्रंथ के संकलनकर्ता गुरु अर्जन देव शहीद हुए थे।
  - id: history-080
    topicId: mughals-and-marathas
    level: advanced
    en:
      stem: |-
        Match each author with the work.
        Authors: 1. Gulbadan Begum, 2. Abdul Hamid Lahori, 3. Abul Fazl
        Works: a. Ain-i-Akbari, b. Humayunnama, c. Padshahnama
      options: ["1-b, 2-c, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-a, 2-c, 3-b"]
      solution: Gulbadan wrote the life of her brother Humayun. Lahori's Padshahnama covers Shah Jahan, and Abul Fazl's Ain-i-Akbari is part of the Akbarnama.
    hi:
      stem: |-
        लेखकों को उनकी रचना से सुमेलित कीजिए।
        लेखक: 1. गुलबदन बेगम, 2. अब्दुल हमीद लाहौरी, 3. अबुल फ़ज़ल
        रचना: a. आईन-ए-अकबरी, b. हुमायूँनामा, c. पादशाहनामा
      options: ["1-b, 2-c, 3-a", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-a, 2-c, 3-b"]
      solution: गुलबदन ने अपने भाई हुमायूँ की जीवनी लिखी। लाहौरी का पादशाहनामा शाहजहाँ पर है और अबुल फ़ज़ल की आईन-ए-अकबरी अकबरनामा का भाग है।
  - id: history-081
    topicId: ancient-empires
    level: easy
    reserved: true
    en:
      stem: Which king fought Alexander on the banks of the Jhelum?
      options: [Porus, Ambhi, Dhana Nanda, Bindusara]
      solution: Porus fought Alexander in the battle of the Hydaspes in 326 BCE. Ambhi of Taxila had submitted without a fight.
    hi:
      stem: झेलम के तट पर सिकंदर से किस राजा ने युद्ध किया?
      options: [पोरस, आंभी, धनानंद, बिंदुसार]
      solution: पोरस ने 326 ई.पू. में वितस्ता के युद्ध में सिकंदर का सामना किया। तक्षशिला के आंभी ने बिना लड़े समर्पण कर दिया था।
  - id: history-082
    topicId: mughals-and-marathas
    level: easy
    reserved: true
    en:
      stem: Nur Jahan was the wife of which Mughal emperor?
      options: [Jahangir, Humayun, Shah Jahan, Aurangzeb]
      solution: Born Mehr-un-Nisa, she married Jahangir in 1611. Coins were struck in her name.
    hi:
      stem: नूरजहाँ किस मुगल बादशाह की पत्नी थी?
      options: [जहाँगीर, हुमायूँ, शाहजहाँ, औरंगज़ेब]
      solution: उसका मूल नाम मेहरुन्निसा था और 1611 में जहाँगीर से उसका विवाह हुआ। उसके नाम के सिक्के भी ढाले गए।
  - id: history-083
    topicId: early-india
    level: medium
    reserved: true
    en:
      stem: Who began the excavation of Harappa in 1921?
      options: [Daya Ram Sahni, Rakhaldas Banerji, Amalananda Ghosh, B. B. Lal]
      solution: Daya Ram Sahni dug at Harappa on the Ravi. Rakhaldas Banerji began work at Mohenjo-daro soon afterwards.
    hi:
      stem: 1921 में हड़प्पा का उत्खनन किसने आरंभ किया?
      options: [दयाराम साहनी, राखालदास बनर्जी, अमलानंद घोष, बी. बी. लाल]
      solution: दयाराम साहनी ने रावी के तट पर हड़प्पा की खुदाई कराई। कुछ ही समय बाद राखालदास बनर्जी ने मोहनजोदड़ो में काम शुरू किया।
  - id: history-084
    topicId: sultanate-period
    level: medium
    reserved: true
    en:
      stem: The scholar Al-Biruni came to India in the time of which invader?
      options: [Mahmud of Ghazni, Muhammad bin Qasim, Muhammad Ghori, Timur]
      solution: Al-Biruni came with Mahmud's armies and learnt Sanskrit. He wrote Kitab-ul-Hind in Arabic.
    hi:
      stem: विद्वान अल-बिरूनी किस आक्रमणकारी के समय भारत आया?
      options: [महमूद गज़नवी, मुहम्मद बिन कासिम, मुहम्मद गोरी, तैमूर]
      solution: अल-बिरूनी महमूद की सेना के साथ आया और उसने संस्कृत सीखी। उसने अरबी में किताब-उल-हिंद लिखी।
  - id: history-085
    topicId: mughals-and-marathas
    level: medium
    reserved: true
    en:
      stem: Whom did Akbar's army defeat in the second battle of Panipat?
      options: [Hemu, Baz Bahadur, Daud Khan, Rana Sanga]
      solution: Hemu, who had taken Delhi and the title Vikramaditya, lost in 1556. Bairam Khan was then Akbar's guardian.
    hi:
      stem: पानीपत के द्वितीय युद्ध में अकबर की सेना ने किसे हराया?
      options: [हेमू, बाज़ बहादुर, दाऊद खाँ, राणा सांगा]
      solution: दिल्ली जीतकर विक्रमादित्य की उपाधि लेने वाला हेमू 1556 में हारा। तब बैरम खाँ अकबर का संरक्षक था।
  - id: history-086
    topicId: sultanate-period
    level: medium
    reserved: true
    en:
      stem: Nizamuddin Auliya belonged to which Sufi order?
      options: [Chishti, Suhrawardi, Naqshbandi, Qadiri]
      solution: He was a Chishti saint of Delhi and a disciple of Baba Farid. Amir Khusrau was his best-known follower.
    hi:
      stem: निज़ामुद्दीन औलिया किस सूफ़ी सिलसिले के संत थे?
      options: [चिश्ती, सुहरावर्दी, नक्शबंदी, कादिरी]
      solution: वे दिल्ली के चिश्ती संत और बाबा फ़रीद के शिष्य थे। अमीर खुसरो उनके सबसे प्रसिद्ध शिष्य थे।
  - id: history-087
    topicId: early-india
    level: medium
    reserved: true
    en:
      stem: Which Veda is chiefly a collection of verses set to melodies for chanting?
      options: [Samaveda, Yajurveda, Atharvaveda, Rigveda]
      solution: The udgatri priest sang the Samaveda at sacrifices. Indian music traces its origin to it.
    hi:
      stem: कौन-सा वेद मुख्यतः गाए जाने वाले मंत्रों का संग्रह है?
      options: [सामवेद, यजुर्वेद, अथर्ववेद, ऋग्वेद]
      solution: यज्ञ में उद्गाता पुरोहित सामवेद का गान करता था। इसे भारतीय संगीत का मूल माना जाता है।
  - id: history-088
    topicId: ancient-empires
    level: hard
    reserved: true
    en:
      stem: Which Shaka ruler's Sanskrit inscription records the repair of the Sudarshana lake?
      options: [Rudradaman I, Nahapana, Chashtana, Rudrasimha III]
      solution: Rudradaman's Junagadh inscription, of about 150 CE, says that the lake was first built under Chandragupta Maurya.
    hi:
      stem: किस शक शासक के संस्कृत अभिलेख में सुदर्शन झील की मरम्मत का उल्लेख है?
      options: [रुद्रदामन प्रथम, नहपान, चष्टन, रुद्रसिंह तृतीय]
      solution: लगभग 150 ई. के रुद्रदामन के जूनागढ़ अभिलेख के अनुसार यह झील चंद्रगुप्त मौर्य के समय बनी थी।
  - id: history-089
    topicId: mughals-and-marathas
    level: hard
    reserved: true
    en:
      stem: Which Peshwa defeated the Nizam at Palkhed in 1728?
      options: [Baji Rao I, Balaji Vishwanath, Madhav Rao I, Balaji Baji Rao]
      solution: Baji Rao I cut off the Nizam's supplies with fast cavalry. The Nizam then accepted the Maratha claim to chauth in the Deccan.
    hi:
      stem: किस पेशवा ने 1728 में पालखेड में निज़ाम को हराया?
      options: [बाजीराव प्रथम, बालाजी विश्वनाथ, माधवराव प्रथम, बालाजी बाजीराव]
      solution: बाजीराव प्रथम ने तेज़ घुड़सवार सेना से निज़ाम की रसद काट दी। तब निज़ाम ने दक्कन में मराठों का चौथ का अधिकार माना।
