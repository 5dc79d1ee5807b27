- id: d-7200
  level: B1
  topic: Culture
  title: Sleeping with the fan on
  voices: { Corey: male, Mirae: female }
  sentences:
    - id: s-7200-00
      speaker: Corey
      english: Why does your grandmother keep turning off my fan at night?
      korean: 너희 할머니는 왜 밤마다 내 선풍기를 자꾸 끄셔?
    - id: s-7200-01
      speaker: Mirae
      english: She was brought up to believe that sleeping with it on is dangerous.
      korean: 선풍기 켜고 자면 위험하다고 배우며 자라셨거든.
      notes:
        - phrase: brought up to
          meaning: ~하도록 배우며 자란
          explanation: 어릴 때 집에서 익힌 믿음이나 습관을 설명할 때 써요.

- id: d-7201
  level: B1
  topic: Culture
  title: My first Chuseok with the in-laws
  voices: { Mother: female, Neil: male, Father: male-2 }
  sentences:
    - id: s-7201-00
      speaker: Neil
      english: I've never seen so much food on one table before.
      korean: 상 하나에 음식이 이렇게 많은 건 처음 봐요.
    - id: s-7201-01
      speaker: Mother
      english: Don't touch anything yet, because the ancestors get to eat first.
      korean: 아직 아무것도 손대지 말게. 조상님이 먼저 드시니까.
      notes:
        - phrase: get to
          meaning: ~할 수 있게 되다
          explanation: 기회나 특권이 주어진다는 뜻으로, 의무인 have to와 대비돼요.
    - id: s-7201-02
      speaker: Neil
      english: Can I at least give you a hand with the fruit?
      korean: 과일 놓는 거라도 도와드릴까요?
      notes:
        - phrase: give you a hand
          meaning: 거들어 주다
          explanation: 몸으로 하는 일을 도울 때 많이 쓰고, 도울 일은 with로 이어요.
    - id: s-7201-03
      speaker: Father
      english: Yes, put the red fruit on the east and the white on the west.
      korean: 그래, 붉은 과일은 동쪽에, 흰 과일은 서쪽에 놓게.
    - id: s-7201-04
      speaker: Neil
      english: Is there a special reason for that order?
      korean: 그 순서에 특별한 이유가 있나요?
    - id: s-7201-05
      speaker: Father
      english: That's how my father did it, and I never dared to ask.
      korean: 아버지가 그렇게 하셨고, 난 감히 여쭤보질 못했네.
      notes:
        - phrase: dared to
          meaning: 감히 ~했다
          explanation: 겁나거나 어려워서 엄두를 못 냈다고 할 때 부정어와 함께 많이 써요.
    - id: s-7201-06
      speaker: Mother
      english: My family did it the other way around, and nothing terrible happened.
      korean: 우리 친정은 반대로 놨는데 아무 탈 없었어.
      notes:
        - phrase: the other way around
          meaning: 반대로
          explanation: 두 가지의 위치나 역할이 서로 바뀌었을 때 써요.
    - id: s-7201-07
      speaker: Neil
      english: Should I close the front door? Somebody has left it open.
      korean: 현관문 닫을까요? 누가 열어 뒀네요.
    - id: s-7201-08
      speaker: Father
      english: Leave it open so that the spirits can come in.
      korean: 혼령이 들어오실 수 있게 열어 두게.
      notes:
        - phrase: so that
          meaning: ~할 수 있도록
          explanation: 목적을 나타내고, 뒤에 can이나 will이 자주 따라와요.
    - id: s-7201-09
      speaker: Neil
      english: I hope this isn't rude, but do you really believe they come?
      korean: 실례일지 모르겠지만, 정말 오신다고 믿으세요?
    - id: s-7201-10
      speaker: Father
      english: To tell you the truth, I'm not sure anymore.
      korean: 솔직히 말하면 이제는 잘 모르겠네.
      notes:
        - phrase: To tell you the truth
          meaning: 사실을 말하자면
          explanation: 상대가 뜻밖으로 여길 속마음을 꺼내기 전에 붙여요.
    - id: s-7201-11
      speaker: Father
      english: But it's the one morning when I feel like somebody's son again.
      korean: 그래도 이날 아침만큼은 다시 누군가의 아들이 된 기분이야.
    - id: s-7201-12
      speaker: Neil
      english: What's written on that piece of paper in the middle?
      korean: 가운데 있는 저 종이에는 뭐라고 쓰여 있어요?
    - id: s-7201-13
      speaker: Father
      english: It says that this is where my father and mother sit.
      korean: 여기가 우리 아버지 어머니 자리라고 쓰여 있지.
    - id: s-7201-14
      speaker: Neil
      english: And is the chocolate doughnut traditional, too?
      korean: 저 초콜릿 도넛도 전통인가요?
    - id: s-7201-15
      speaker: Mother
      english: No, but my mother-in-law had a real sweet tooth.
      korean: 아니, 우리 시어머니가 단걸 정말 좋아하셨거든.
      notes:
        - phrase: sweet tooth
          meaning: 단것을 좋아하는 입맛
          explanation: have와 함께 쓰고, teeth로 바꾸지 않아요.
    - id: s-7201-16
      speaker: Neil
      english: It must have taken you days to prepare all this.
      korean: 이걸 다 준비하시느라 며칠은 걸리셨겠어요.
    - id: s-7201-17
      speaker: Mother
      english: Three days, and I've done it for thirty-five years.
      korean: 사흘 걸렸지. 그걸 35년째 하고 있고.
    - id: s-7201-18
      speaker: Mother
      english: I haven't spent this morning with my own family since I got married.
      korean: 결혼한 뒤로 추석 아침을 친정 식구들과 보낸 적이 없어.
    - id: s-7201-19
      speaker: Father
      english: You've never told me that it bothered you.
      korean: 그게 서운했다는 말은 한 번도 안 했잖아.
    - id: s-7201-20
      speaker: Mother
      english: I bring it up every year while you're peeling the chestnuts.
      korean: 해마다 밤 깎고 있을 때 그 얘기 꺼냈거든.
      notes:
        - phrase: bring it up
          meaning: 그 얘기를 꺼내다
          explanation: 말하기 조심스러운 화제를 먼저 입에 올릴 때 써요.
    - id: s-7201-21
      speaker: Neil
      english: Back home, my parents take turns visiting each side for Christmas.
      korean: 저희 부모님은 크리스마스에 양가를 번갈아 가세요.
      notes:
        - phrase: take turns
          meaning: 번갈아 하다
          explanation: 번갈아 하는 일은 뒤에 -ing로 붙여요.
    - id: s-7201-22
      speaker: Father
      english: But who would set the table here if we were away?
      korean: 하지만 우리가 없으면 여기 상은 누가 차리나?
    - id: s-7201-23
      speaker: Neil
      english: We could do it, if you don't mind a simpler one.
      korean: 좀 간소해도 괜찮으시면 저희가 할 수 있어요.
    - id: s-7201-24
      speaker: Mother
      english: Even the experts say that a few dishes are enough.
      korean: 전문가들도 음식 몇 가지면 충분하다고 하잖아.
    - id: s-7201-25
      speaker: Father
      english: I suppose it's the thought that counts.
      korean: 하긴 중요한 건 정성이겠지.
      notes:
        - phrase: the thought that counts
          meaning: 중요한 건 마음
          explanation: 선물이나 대접이 소박할 때 it's와 함께 통째로 써요.
    - id: s-7201-26
      speaker: Father
      english: All right, next year we'll go to your brother's house.
      korean: 좋아, 내년엔 처남 집으로 가지.
    - id: s-7201-27
      speaker: Mother
      english: Neil, you heard him, so he can't back out.
      korean: 닐, 자네도 들었으니 이제 딴소리 못 하네.
      notes:
        - phrase: back out
          meaning: 발을 빼다
          explanation: 이미 한 약속이나 계약에서 빠진다는 뜻이에요.
    - id: s-7201-28
      speaker: Neil
      english: Then I'd better take a picture of where everything goes.
      korean: 그럼 뭘 어디에 놓는지 사진을 찍어 둬야겠어요.
    - id: s-7201-29
      speaker: Father
      english: Do that later, and come pour the first cup with me.
      korean: 그건 나중에 하고, 와서 나랑 첫 잔을 올리세.
    - id: s-7201-30
      speaker: Neil
      english: Are you sure it's okay for me to do it?
      korean: 제가 해도 정말 괜찮을까요?
    - id: s-7201-31
      speaker: Father
      english: You're family now, and it's time they met you.
      korean: 자네도 이제 식구니 인사드릴 때가 됐지.

- id: d-7202
  level: B1
  topic: Culture
  title: What to do at a Korean funeral
  voices: { Laurel: female, Junghoon: male }
  sentences:
    - id: s-7202-00
      speaker: Laurel
      english: I've never been to a Korean funeral, and I'm afraid of doing something wrong.
      korean: 한국 장례식엔 가 본 적이 없어서 실수할까 봐 걱정돼요.
    - id: s-7202-01
      speaker: Junghoon
      english: Wear dark clothes, and make sure you have socks on.
      korean: 어두운 옷을 입고 양말은 꼭 신으세요.
      notes:
        - phrase: make sure
          meaning: 꼭 ~하다
          explanation: 빠뜨리면 안 되는 일을 당부할 때 뒤에 문장을 붙여요.
    - id: s-7202-02
      speaker: Laurel
      english: What time does the service start?
      korean: 식은 몇 시에 시작해요?
    - id: s-7202-03
      speaker: Junghoon
      english: There's no set time, since the family stays there for three days.
      korean: 가족이 사흘 동안 자리를 지켜서 정해진 시간은 없어요.
    - id: s-7202-04
      speaker: Junghoon
      english: You pay your respects at the photo and then bow to the family.
      korean: 영정 앞에서 조의를 표하고 나서 유족에게 절하면 돼요.
      notes:
        - phrase: pay your respects
          meaning: 조의를 표하다
          explanation: 이 뜻일 때는 respect에 s를 붙여요.
    - id: s-7202-05
      speaker: Laurel
      english: I don't know what I should say to them.
      korean: 유족께 뭐라고 해야 할지 모르겠어요.
    - id: s-7202-06
      speaker: Junghoon
      english: You don't need to say much, but do stay for a meal.
      korean: 말은 많이 안 해도 되는데, 식사는 꼭 하고 가세요.
      notes:
        - phrase: do stay
          meaning: 꼭 머물다
          explanation: 명령문 앞의 do는 간곡하게 권하는 느낌을 더해요.
    - id: s-7202-07
      speaker: Laurel
      english: Won't they want to be left alone?
      korean: 가족끼리만 있고 싶어 하지 않을까요?
    - id: s-7202-08
      speaker: Junghoon
      english: No, a full room is a comfort to them.
      korean: 아니요, 빈소가 북적이는 게 유족에겐 위로가 돼요.

- id: d-7203
  level: B1
  topic: Culture
  title: How much goes in the envelope?
  voices: { Trent: male, Sohee: female }
  sentences:
    - id: s-7203-00
      speaker: Trent
      english: I'm thinking of getting Minho a toaster for his wedding.
      korean: 민호 결혼 선물로 토스터를 살까 해.
    - id: s-7203-01
      speaker: Sohee
      english: Most guests here just bring cash in a white envelope.
      korean: 여기 하객들은 대부분 그냥 흰 봉투에 현금을 넣어 와.
    - id: s-7203-02
      speaker: Trent
      english: Doesn't that seem a little cold?
      korean: 좀 정 없어 보이지 않아?
    - id: s-7203-03
      speaker: Sohee
      english: Not at all, it's how everyone chips in for the wedding.
      korean: 전혀. 그렇게 다 같이 결혼 비용을 보태는 거야.
      notes:
        - phrase: chips in
          meaning: 돈을 조금씩 보태다
          explanation: 여럿이 선물이나 비용을 나눠 낼 때 쓰는 구어예요.
    - id: s-7203-04
      speaker: Trent
      english: So how much am I expected to put in?
      korean: 그럼 얼마를 넣어야 하는 거야?
    - id: s-7203-05
      speaker: Sohee
      english: It depends on how close you are and whether you're eating.
      korean: 얼마나 친한지, 밥을 먹는지에 따라 달라.
      notes:
        - phrase: It depends on
          meaning: ~에 따라 다르다
          explanation: 뒤에 명사뿐 아니라 how나 whether로 시작하는 절도 올 수 있어요.
    - id: s-7203-06
      speaker: Sohee
      english: Someone writes down the amount, so he can return the favor one day.
      korean: 나중에 갚을 수 있게 누가 금액을 적어 둬.
      notes:
        - phrase: return the favor
          meaning: 받은 만큼 보답하다
          explanation: 돈뿐 아니라 도움이나 친절을 되갚을 때도 써요.
    - id: s-7203-07
      speaker: Trent
      english: He helped me find my apartment, so I'd like to be generous.
      korean: 민호가 집 구하는 걸 도와줬으니 넉넉히 하고 싶어.
    - id: s-7203-08
      speaker: Sohee
      english: Then let's stop at a bank before the ceremony.
      korean: 그럼 식 전에 은행에 들르자.

- id: d-7204
  level: B1
  topic: Culture
  title: A fight at the cash register
  voices: { Maddie: female, Yongjun: male }
  sentences:
    - id: s-7204-00
      speaker: Maddie
      english: Should we do something? Your uncles are pushing each other at the register.
      korean: 말려야 하는 거 아니야? 너희 삼촌들이 계산대에서 서로 밀고 계셔.
    - id: s-7204-01
      speaker: Yongjun
      english: They're just fighting over who gets to pay.
      korean: 서로 내겠다고 실랑이하시는 것뿐이야.
      notes:
        - phrase: fighting over
          meaning: ~을 두고 다투는
          explanation: 서로 차지하려는 대상 앞에는 over를 즐겨 써요.
    - id: s-7204-02
      speaker: Maddie
      english: Wouldn't it be simpler to split the bill?
      korean: 나눠 내는 게 더 간단하지 않아?
      notes:
        - phrase: split the bill
          meaning: 나눠 내다
          explanation: "'더치페이'는 한국식 표현이에요. split the check이라고도 해요."
    - id: s-7204-03
      speaker: Yongjun
      english: My friends do, but for their generation it's a matter of pride.
      korean: 내 친구들은 그러는데, 저 세대한테는 자존심 문제거든.

- id: d-7205
  level: B1
  topic: Culture
  title: The skill of reading the room
  voices: { Ethan: male, Dasom: female }
  sentences:
    - id: s-7205-00
      speaker: Ethan
      english: Everyone keeps telling me I have no nunchi, whatever that is.
      korean: 다들 나보고 눈치가 없다는데, 그게 뭔지 모르겠어.
    - id: s-7205-01
      speaker: Dasom
      english: It's the ability to read the room without being told.
      korean: 말 안 해 줘도 분위기를 읽는 능력이야.
      notes:
        - phrase: read the room
          meaning: 분위기를 파악하다
          explanation: "'눈치 좀 챙겨'라고 할 때도 이 말을 명령문으로 써요."
    - id: s-7205-02
      speaker: Dasom
      english: Remember last night, when our host asked about the last train?
      korean: 어젯밤에 집주인이 막차 시간 물어본 거 기억나?
    - id: s-7205-03
      speaker: Ethan
      english: Sure, I told her not to worry because I had my bike.
      korean: 그럼, 자전거 타고 왔으니까 걱정 말라고 했지.
    - id: s-7205-04
      speaker: Dasom
      english: She was dropping a hint that it was time to leave.
      korean: 이제 갈 시간이라고 눈치를 준 거였어.
      notes:
        - phrase: dropping a hint
          meaning: 넌지시 눈치를 주는
          explanation: 그 눈치를 알아듣는 것은 take a hint라고 해요.
    - id: s-7205-05
      speaker: Ethan
      english: Oh no, why didn't she just say so?
      korean: 이런, 왜 그냥 말하지 않았을까?
    - id: s-7205-06
      speaker: Dasom
      english: If you notice first, nobody has to feel uncomfortable.
      korean: 네가 먼저 알아채면 아무도 불편할 일이 없잖아.
    - id: s-7205-07
      speaker: Ethan
      english: Is that something I can pick up as an adult?
      korean: 그거 어른이 돼서도 익힐 수 있는 거야?
      notes:
        - phrase: pick up
          meaning: 자연스럽게 익히다
          explanation: 정식으로 배우지 않고 생활 속에서 터득할 때 써요.
    - id: s-7205-08
      speaker: Dasom
      english: Of course, just start by watching what everyone else does.
      korean: 물론이지, 다른 사람들이 뭘 하는지 보는 것부터 시작해.

- id: d-7206
  level: B1
  topic: Culture
  title: Subtitles or dubbing?
  voices: { Greta: female, Sunwoo: male }
  sentences:
    - id: s-7206-00
      speaker: Greta
      english: Where I grew up in Germany, almost every foreign movie was dubbed.
      korean: 내가 자란 독일에서는 외국 영화가 거의 다 더빙이었어.
    - id: s-7206-01
      speaker: Sunwoo
      english: In Korea that's mostly for kids, and the rest of us read subtitles.
      spoken: In Korea that's mostly for kids, and the rest of us reed subtitles.
      korean: 한국에선 더빙은 주로 애들용이고 나머지는 자막을 읽어.
    - id: s-7206-02
      speaker: Greta
      english: But how can you watch their faces while you're busy reading?
      korean: 근데 읽느라 바쁜데 배우 표정은 어떻게 봐?
      notes:
        - phrase: busy reading
          meaning: 읽느라 바쁜
          explanation: busy 뒤에는 to가 아니라 -ing를 바로 붙여요.
    - id: s-7206-03
      speaker: Sunwoo
      english: After a few minutes, you don't even notice you're doing it.
      korean: 몇 분 지나면 읽고 있다는 것도 못 느껴.
    - id: s-7206-04
      speaker: Sunwoo
      english: Besides, the voice is half of an actor's performance.
      korean: 게다가 목소리가 배우 연기의 절반이잖아.
      notes:
        - phrase: Besides
          meaning: 게다가
          explanation: 이유를 하나 더 보탤 때 써요. s가 없는 beside는 '옆에'예요.
    - id: s-7206-05
      speaker: Greta
      english: I was so disappointed when I heard my favorite actor's real voice.
      korean: 난 제일 좋아하는 배우의 진짜 목소리를 듣고 엄청 실망했어.
    - id: s-7206-06
      speaker: Sunwoo
      english: Doesn't it drive you crazy when the lips don't match?
      korean: 입 모양이 안 맞으면 너무 거슬리지 않아?
      notes:
        - phrase: drive you crazy
          meaning: 미치도록 거슬리다
          explanation: 여기서 drive는 사람을 어떤 상태로 몰고 간다는 뜻이에요.
    - id: s-7206-07
      speaker: Greta
      english: Not if it's done well, but I'm willing to try it your way.
      korean: 잘 만들면 안 그래. 그래도 네 방식대로 볼 생각은 있어.
    - id: s-7206-08
      speaker: Sunwoo
      english: Then let's start with something that doesn't have much talking.
      korean: 그럼 대사가 많지 않은 걸로 시작하자.

- id: d-7207
  level: B1
  topic: Culture
  title: English words made in Korea
  voices: { Bonnie: female, Taesik: male }
  sentences:
    - id: s-7207-00
      speaker: Bonnie
      english: The waiter brought dumplings we didn't order and said they were "service."
      korean: 직원이 안 시킨 만두를 가져와서 '서비스'라고 했어.
    - id: s-7207-01
      speaker: Taesik
      english: In Korea, that means they're on the house.
      korean: 한국에선 그게 가게에서 그냥 준다는 뜻이야.
      notes:
        - phrase: on the house
          meaning: 가게에서 무료로 주는
          explanation: 영어 service에는 공짜라는 뜻이 없어요. house는 그 가게를 가리켜요.
    - id: s-7207-02
      speaker: Bonnie
      english: So I have to learn English all over again to live here.
      korean: 여기서 살려면 영어를 처음부터 다시 배워야겠네.
    - id: s-7207-03
      speaker: Taesik
      english: Just think of them as Korean words that happen to sound familiar.
      korean: 어쩌다 귀에 익을 뿐인 한국어 단어라고 생각해.

- id: d-7208
  level: B1
  topic: Culture
  title: Say no three times
  voices: { Shirin: female, Wyatt: male }
  sentences:
    - id: s-7208-00
      speaker: Wyatt
      english: I told your uncle I liked his watch, and he tried to give it to me.
      korean: 너희 삼촌께 시계가 멋지다고 했더니 나한테 주려고 하셨어.
    - id: s-7208-01
      speaker: Shirin
      english: Please tell me you didn't take it.
      korean: 설마 받은 건 아니지?
      notes:
        - phrase: Please tell me
          meaning: 제발 ~라고 해 줘
          explanation: 아니길 바라는 일을 불안해하며 확인할 때 써요.
    - id: s-7208-02
      speaker: Wyatt
      english: I said no once, but he insisted, so here it is.
      korean: 한 번 사양했는데 계속 권하셔서 이렇게 받아 왔어.
    - id: s-7208-03
      speaker: Shirin
      english: In Iran, we often offer things just to be polite.
      korean: 이란에서는 그냥 예의상 권하는 일이 많아.
    - id: s-7208-04
      speaker: Shirin
      english: You're supposed to refuse at least three times.
      korean: 적어도 세 번은 사양해야 하는 거야.
      notes:
        - phrase: supposed to
          meaning: ~하기로 되어 있는
          explanation: 법이 아니라 관습이나 기대에 따른 일을 말할 때 잘 맞아요.
    - id: s-7208-05
      speaker: Wyatt
      english: Then how do you know when someone really means it?
      korean: 그럼 진심일 때는 어떻게 알아?
      notes:
        - phrase: means it
          meaning: 진심이다
          explanation: 빈말이 아니라고 강조할 때는 I mean it이라고 해요.
    - id: s-7208-06
      speaker: Shirin
      english: If they're still offering after that, you can accept.
      korean: 그러고 나서도 계속 권하면 받아도 돼.
    - id: s-7208-07
      speaker: Wyatt
      english: I feel awful, so I'm going to return it right now.
      korean: 너무 죄송하다. 지금 바로 돌려드릴게.
    - id: s-7208-08
      speaker: Shirin
      english: He'll refuse at first, so keep offering until he takes it.
      korean: 처음엔 사양하실 테니까 받으실 때까지 계속 권해.

- id: d-7209
  level: B1
  topic: Culture
  title: Dancing behind the coffin
  voices: { Areum: female, Clarence: male }
  sentences:
    - id: s-7209-00
      speaker: Areum
      english: What's this parade for? The band is fantastic.
      korean: 이건 무슨 퍼레이드예요? 밴드가 정말 멋져요.
    - id: s-7209-01
      speaker: Clarence
      english: Believe it or not, you're watching a New Orleans funeral.
      korean: 믿기 힘들겠지만 지금 뉴올리언스식 장례를 보고 계신 거예요.
      notes:
        - phrase: Believe it or not
          meaning: 믿기 힘들겠지만
          explanation: 놀랍지만 사실인 이야기를 꺼낼 때 앞에 붙여요.
    - id: s-7209-02
      speaker: Areum
      english: I'm so sorry, I shouldn't have been smiling.
      korean: 정말 죄송해요, 웃고 있으면 안 되는 건데.
    - id: s-7209-03
      speaker: Clarence
      english: No, smiling is exactly what you should be doing.
      korean: 아니요, 웃는 게 맞아요.
    - id: s-7209-04
      speaker: Clarence
      english: The band plays slow, sad songs until we've said goodbye.
      korean: 작별 인사를 마칠 때까지는 밴드가 느리고 슬픈 곡을 연주해요.
    - id: s-7209-05
      speaker: Clarence
      english: After that the music speeds up, and we celebrate his life.
      korean: 그다음엔 음악이 빨라지고 고인의 삶을 기리는 거죠.
      notes:
        - phrase: celebrate his life
          meaning: 고인의 삶을 기리다
          explanation: 미국에서는 밝은 분위기의 추모식을 celebration of life라고도 해요.
    - id: s-7209-06
      speaker: Areum
      english: Did you know him well?
      korean: 고인과 잘 아는 사이셨어요?
    - id: s-7209-07
      speaker: Clarence
      english: We went way back, and he taught me to play the trumpet.
      korean: 아주 오랜 사이였죠. 저한테 트럼펫을 가르쳐 줬어요.
      notes:
        - phrase: went way back
          meaning: 오래 알고 지냈다
          explanation: way는 '훨씬'이라는 강조예요. 지금도 이어지는 사이면 go way back이에요.
    - id: s-7209-08
      speaker: Clarence
      english: Anyone can follow the band, so come walk with us.
      korean: 누구나 밴드를 따라가도 되니까 같이 걸어요.

- id: d-7210
  level: B1
  topic: Culture
  title: The women who dive in Jeju
  voices: { Diver: female, Marco: male }
  sentences:
    - id: s-7210-00
      speaker: Marco
      english: Is it true that you dive without any air tanks?
      korean: 공기통 없이 잠수하신다는 게 사실이에요?
    - id: s-7210-01
      speaker: Diver
      english: Yes, I just hold my breath for a minute or so.
      korean: 네, 그냥 1분쯤 숨을 참아요.
      notes:
        - phrase: or so
          meaning: ~쯤
          explanation: about과 뜻이 같지만 수량 뒤에 붙여요.
    - id: s-7210-02
      speaker: Marco
      english: How long have you been doing this?
      korean: 이 일을 하신 지 얼마나 되셨어요?
    - id: s-7210-03
      speaker: Diver
      english: Ever since I was fifteen. I turned seventy-eight in May.
      korean: 열다섯 살 때부터 줄곧이요. 5월에 일흔여덟이 됐고요.
    - id: s-7210-04
      speaker: Diver
      english: The work has been handed down from mother to daughter for centuries.
      korean: 수백 년 동안 어머니한테서 딸로 전해 내려온 일이에요.
      notes:
        - phrase: handed down
          meaning: 대대로 전해진
          explanation: 기술, 이야기, 물건을 다음 세대에 물려줄 때 써요.
    - id: s-7210-05
      speaker: Marco
      english: Couldn't you catch a lot more with modern equipment?
      korean: 현대식 장비를 쓰면 훨씬 많이 잡지 않을까요?
    - id: s-7210-06
      speaker: Diver
      english: That's exactly why we don't use it.
      korean: 바로 그래서 안 쓰는 거예요.
    - id: s-7210-07
      speaker: Diver
      english: If we took that much, there'd be nothing left next year.
      spoken: If we took that much, there-ud be nothing left next year.
      korean: 그렇게 많이 잡으면 내년엔 남는 게 없을 테니까요.
    - id: s-7210-08
      speaker: Marco
      english: What was that whistling sound I heard from the water?
      korean: 바다에서 들리던 휘파람 소리는 뭐였어요?
    - id: s-7210-09
      speaker: Diver
      english: That's us catching our breath when we come up.
      korean: 우리가 물 위로 올라와서 숨을 고르는 소리예요.
      notes:
        - phrase: catching our breath
          meaning: 숨을 고르는
          explanation: 숨을 참는 것은 hold, 가쁜 숨을 돌리는 것은 catch예요.
    - id: s-7210-10
      speaker: Diver
      english: I can tell who's who just by listening.
      korean: 듣기만 해도 누가 누군지 알아요.
    - id: s-7210-11
      speaker: Marco
      english: What's the first thing you teach a beginner?
      korean: 초보자에게 제일 먼저 가르치시는 건 뭐예요?
    - id: s-7210-12
      speaker: Diver
      english: Never reach for one more shell when you're running out of air.
      korean: 숨이 다해 갈 땐 절대 하나 더 따려고 손을 뻗지 말라는 거요.
      notes:
        - phrase: running out of
          meaning: ~이 바닥나 가는
          explanation: 진행형이면 아직 조금 남았고, ran out of면 이미 다 떨어진 거예요.
    - id: s-7210-13
      speaker: Marco
      english: Did your daughters follow in your footsteps?
      korean: 따님들도 뒤를 이으셨나요?
      notes:
        - phrase: follow in your footsteps
          meaning: 뒤를 잇다
          explanation: 발자국을 그대로 밟듯 부모나 선배와 같은 길을 간다는 뜻이에요.
    - id: s-7210-14
      speaker: Diver
      english: No, I put them through college so they wouldn't have to.
      korean: 아니요, 이 일 안 해도 되게 대학까지 보냈어요.
      notes:
        - phrase: put them through college
          meaning: 대학 공부를 시키다
          explanation: 졸업할 때까지 학비를 댔다는 뜻이 담겨 있어요.
    - id: s-7210-15
      speaker: Marco
      english: Does it make you sad that the tradition might die out?
      korean: 전통이 사라질지도 모른다는 게 슬프진 않으세요?
    - id: s-7210-16
      speaker: Diver
      english: Sometimes, but a young woman from Seoul joined us last spring.
      korean: 가끔은요. 그래도 지난봄에 서울에서 젊은 사람이 하나 들어왔어요.
    - id: s-7210-17
      speaker: Diver
      english: I'll keep going in until she knows these rocks as well as I do.
      korean: 그 친구가 이 바위들을 나만큼 알 때까지는 계속 물에 들어갈 거예요.

- id: d-7211
  level: B1
  topic: Culture
  title: A guest at the powwow
  voices: { Dancer: female, Hyuk: male }
  sentences:
    - id: s-7211-00
      speaker: Hyuk
      english: Your costume is beautiful. Would it be all right to take a picture?
      korean: 의상이 아름답네요. 사진을 찍어도 괜찮을까요?
    - id: s-7211-01
      speaker: Dancer
      english: Thanks for asking first, but we call it regalia, not a costume.
      korean: 먼저 물어봐 줘서 고마워요. 그런데 우린 코스튬이 아니라 예복이라고 불러요.
      notes:
        - phrase: regalia
          meaning: 전통 예복
          explanation: 북미 원주민의 의례 복장을 존중해 부르는 말이에요. costume은 분장처럼 들릴 수 있어요.
    - id: s-7211-02
      speaker: Dancer
      english: A costume is for pretending to be someone else.
      korean: 코스튬은 다른 사람인 척할 때 입는 거니까요.
    - id: s-7211-03
      speaker: Hyuk
      english: I'm sorry, I didn't mean to offend you.
      korean: 죄송해요, 기분 상하게 하려던 건 아니었어요.
      notes:
        - phrase: didn't mean to
          meaning: ~하려던 게 아니었다
          explanation: 고의가 아니었다고 사과할 때 써요. to에서 끝내도 돼요.
    - id: s-7211-04
      speaker: Dancer
      english: It's fine. My grandmother sewed on every one of these beads.
      korean: 괜찮아요. 이 구슬은 할머니가 하나하나 달아 주셨어요.
    - id: s-7211-05
      speaker: Hyuk
      english: Is there anything else I should keep in mind as a guest?
      korean: 손님으로서 또 명심할 게 있을까요?
      notes:
        - phrase: keep in mind
          meaning: 염두에 두다
          explanation: 주의 사항이나 조언을 주고받을 때 remember 대신 자주 써요.
    - id: s-7211-06
      speaker: Dancer
      english: Put the camera away whenever the announcer says a song is a prayer.
      korean: 사회자가 기도하는 노래라고 하면 카메라를 넣어 주세요.
    - id: s-7211-07
      speaker: Dancer
      english: And when he invites everyone into the circle, that includes you.
      korean: 그리고 모두 원 안으로 들어오라고 하면 손님도 포함이에요.
    - id: s-7211-08
      speaker: Hyuk
      english: I'd be honored to join in.
      korean: 함께할 수 있다면 영광이죠.

- id: d-7212
  level: B1
  topic: Culture
  title: Why are your last names different?
  voices: { Dwight: male, Eunsook: female }
  sentences:
    - id: s-7212-00
      speaker: Dwight
      english: I noticed you didn't take your husband's name when you got married.
      korean: 결혼하실 때 남편분 성을 안 따르셨더라고요.
      notes:
        - phrase: take your husband's name
          meaning: 남편 성을 따르다
          explanation: 결혼 이야기에서 name은 보통 성을 뜻해요.
    - id: s-7212-01
      speaker: Eunsook
      english: Korean women keep their own, and even my great-grandmother did.
      korean: 한국 여자들은 자기 성을 그대로 써요. 증조할머니도 그러셨고요.
    - id: s-7212-02
      speaker: Dwight
      english: She sounds like she was ahead of her time.
      korean: 시대를 앞서간 분이셨나 봐요.
      notes:
        - phrase: ahead of her time
          meaning: 시대를 앞서간
          explanation: 당시에는 드물던 생각이나 작품을 칭찬하는 말이에요.
    - id: s-7212-03
      speaker: Eunsook
      english: Not really. The name just shows who your father's family is.
      korean: 그렇진 않아요. 성은 아버지 쪽 집안을 나타낼 뿐이거든요.

- id: d-7213
  level: B1
  topic: Culture
  title: You've gained some weight
  voices: { Tamara: female, Jinwoo: male }
  sentences:
    - id: s-7213-00
      speaker: Tamara
      english: Your aunt just told me that I've put on weight.
      korean: 너희 이모가 방금 나보고 살쪘다고 하셨어.
      notes:
        - phrase: put on weight
          meaning: 살이 찌다
          explanation: get fat보다는 부드럽지만, 영어권에서 상대에게 직접 말하면 대개 실례예요.
    - id: s-7213-01
      speaker: Jinwoo
      english: I'm sorry, she says something like that to everyone she's fond of.
      korean: 미안해, 이모는 아끼는 사람한테는 다 그런 말을 하셔.
    - id: s-7213-02
      speaker: Jinwoo
      english: For her, it's a way of showing that she's paying attention.
      korean: 이모한테는 그게 관심을 표현하는 방법이야.
    - id: s-7213-03
      speaker: Tamara
      english: Where I come from, you just don't comment on people's bodies.
      korean: 내가 살던 데서는 남의 몸 얘기는 아예 안 해.
      notes:
        - phrase: Where I come from
          meaning: 내가 살던 곳에서는
          explanation: 나라 이름을 대지 않고 자기 문화의 기준을 소개할 때 써요.
    - id: s-7213-04
      speaker: Jinwoo
      english: Plenty of younger Koreans can't stand it, either.
      korean: 젊은 한국 사람들도 질색하는 경우가 많아.
    - id: s-7213-05
      speaker: Tamara
      english: I know she means well, but it still hurts.
      korean: 좋은 뜻인 건 알지만 그래도 상처가 돼.
      notes:
        - phrase: means well
          meaning: 의도는 좋다
          explanation: 결과는 불편해도 악의는 없는 사람을 감쌀 때 써요.
    - id: s-7213-06
      speaker: Jinwoo
      english: Would you like me to have a word with her?
      korean: 내가 이모한테 따로 말씀드릴까?
    - id: s-7213-07
      speaker: Tamara
      english: Yes, but not in front of the whole family.
      korean: 응, 근데 식구들 다 있는 데서는 말고.
    - id: s-7213-08
      speaker: Jinwoo
      english: I'll do it when I drive her home tonight.
      korean: 오늘 밤에 모셔다 드리면서 말할게.

- id: d-7214
  level: B1
  topic: Culture
  title: Saving a seat with a laptop
  voices: { Bruno: male, Nayeon: female }
  sentences:
    - id: s-7214-00
      speaker: Bruno
      english: That girl walked out and left her laptop and wallet on the table.
      korean: 저 사람 노트북이랑 지갑을 테이블에 두고 나갔어.
    - id: s-7214-01
      speaker: Nayeon
      english: She's just saving her seat, and nobody's going to touch them.
      korean: 자리 맡아 둔 것뿐이야. 아무도 안 건드려.
      notes:
        - phrase: saving her seat
          meaning: 자리를 맡아 두는
          explanation: 내 자리를 맡아 달라고 할 때는 Save me a seat이라고 해요.
    - id: s-7214-02
      speaker: Bruno
      english: Back home, they'd be gone in thirty seconds.
      korean: 우리 나라였으면 30초 만에 없어질 텐데.
    - id: s-7214-03
      speaker: Nayeon
      english: Here you only have to worry about your bike and your umbrella.
      korean: 여기선 자전거랑 우산만 걱정하면 돼.

- id: d-7215
  level: B1
  topic: Culture
  title: One singer, one drum, four hours
  voices: { Jules: male, Hayoung: female }
  sentences:
    - id: s-7215-00
      speaker: Jules
      english: Are you telling me one woman is going to sing for four hours?
      korean: 한 사람이 네 시간 동안 노래한다는 말이야?
      notes:
        - phrase: Are you telling me
          meaning: ~라는 말이야?
          explanation: 믿기 힘든 말을 들었을 때 놀라며 확인하는 표현이에요.
    - id: s-7215-01
      speaker: Hayoung
      english: Yes, and she plays every character with nothing but a fan.
      korean: 응, 게다가 부채 하나만 들고 모든 인물을 연기해.
      notes:
        - phrase: nothing but
          meaning: 오직 ~만
          explanation: 여기서 but은 '~을 빼고는'이라는 뜻이라 only와 비슷해져요.
    - id: s-7215-02
      speaker: Jules
      english: Her voice sounds rough, like she has a cold.
      korean: 목소리가 감기 걸린 것처럼 거칠다.
    - id: s-7215-03
      speaker: Hayoung
      english: It took her twenty years of training to sound like that.
      korean: 저런 소리를 내려고 20년을 수련한 거야.
    - id: s-7215-04
      speaker: Hayoung
      english: A voice that's too pretty can't carry a sad story.
      korean: 너무 고운 목소리로는 슬픈 이야기를 담을 수 없거든.
    - id: s-7215-05
      speaker: Jules
      english: Why doesn't anyone stop that man who keeps shouting?
      korean: 자꾸 소리치는 저 아저씨는 왜 아무도 안 말려?
    - id: s-7215-06
      speaker: Hayoung
      english: He's cheering her on, and it's part of the show.
      korean: 힘내라고 추임새 넣는 거야. 그것도 공연의 일부야.
      notes:
        - phrase: cheering her on
          meaning: 응원해 힘을 북돋는
          explanation: on이 붙으면 하는 도중에 계속하라고 응원한다는 뜻이에요.
    - id: s-7215-07
      speaker: Jules
      english: I'd like to try, but I don't know when to do it.
      korean: 나도 해 보고 싶은데 언제 해야 할지 모르겠어.
    - id: s-7215-08
      speaker: Hayoung
      english: Listen to the drummer, and call out right after he does.
      korean: 고수 소리를 듣다가 바로 뒤따라 외쳐.

- id: d-7216
  level: B1
  topic: Culture
  title: Right on time and far too early
  voices: { Luana: female, Changmin: male }
  sentences:
    - id: s-7216-00
      speaker: Luana
      english: What are you doing here? I haven't even taken a shower yet!
      korean: 벌써 웬일이야? 나 아직 샤워도 안 했어!
    - id: s-7216-01
      speaker: Changmin
      english: You said the party started at eight, so I came at eight sharp.
      korean: 파티가 8시 시작이라고 해서 8시 정각에 왔지.
      notes:
        - phrase: eight sharp
          meaning: 8시 정각
          explanation: 시각 뒤에 sharp를 붙이면 1분도 늦지 않는다는 뜻이에요.
    - id: s-7216-02
      speaker: Luana
      english: In Brazil, nobody shows up at a party until at least nine.
      korean: 브라질에선 적어도 9시 전엔 아무도 파티에 안 나타나.
    - id: s-7216-03
      speaker: Changmin
      english: Well, since I'm here, tell me what needs to be done.
      korean: 뭐, 이왕 왔으니 할 일이나 알려 줘.

- id: d-7217
  level: B1
  topic: Culture
  title: How old does a spoiler have to be?
  voices: { Desmond: male, Kira: female }
  sentences:
    - id: s-7217-00
      speaker: Desmond
      english: I can't believe you just gave away the ending!
      korean: 방금 결말을 말해 버리다니!
      notes:
        - phrase: gave away the ending
          meaning: 결말을 누설했다
          explanation: give away는 비밀을 무심코 흘린다는 뜻으로도 써요.
    - id: s-7217-01
      speaker: Kira
      english: It's Romeo and Juliet, and it came out four hundred years ago.
      korean: 로미오와 줄리엣이잖아. 400년 전에 나온 거야.
    - id: s-7217-02
      speaker: Desmond
      english: Well, I've been busy, and I hadn't gotten around to it.
      korean: 그동안 바빠서 볼 짬을 못 냈단 말이야.

- id: d-7218
  level: B1
  topic: Culture
  title: What my tattoo really says
  voices: { Blake: male, Seoyoon: female }
  sentences:
    - id: s-7218-00
      speaker: Blake
      english: I'm getting a Korean tattoo tomorrow, and it's supposed to say "free spirit."
      korean: 내일 한글 문신을 하는데, '자유로운 영혼'이라는 뜻이래.
    - id: s-7218-01
      speaker: Seoyoon
      english: Let me take a look before you go through with it.
      korean: 저지르기 전에 내가 한번 볼게.
      notes:
        - phrase: go through with
          meaning: 끝내 실행하다
          explanation: 되돌리기 어려운 일을 마음먹은 대로 해 버린다는 뜻이에요.
    - id: s-7218-02
      speaker: Seoyoon
      english: Blake, where on earth did you get this translation?
      korean: 블레이크, 이 번역 도대체 어디서 났어?
      notes:
        - phrase: on earth
          meaning: 도대체
          explanation: 의문사 바로 뒤에 넣어 황당함을 강조해요.
    - id: s-7218-03
      speaker: Blake
      english: I looked up each word online. Is something wrong?
      korean: 인터넷에서 단어를 하나씩 찾았지. 뭐가 잘못됐어?
    - id: s-7218-04
      speaker: Seoyoon
      english: This is the kind of free that means you don't have to pay.
      korean: 이건 돈을 안 내도 된다는 뜻의 '무료'야.
    - id: s-7218-05
      speaker: Seoyoon
      english: And the second word is the kind of spirit you drink.
      korean: 그리고 두 번째 단어는 마시는 '증류주'고.
    - id: s-7218-06
      speaker: Blake
      english: So I nearly had "free liquor" written on my arm forever?
      korean: 그럼 팔에 '무료 증류주'라고 평생 새길 뻔한 거야?
    - id: s-7218-07
      speaker: Seoyoon
      english: It was a close call, so let me write it correctly for you.
      korean: 아슬아슬했네. 내가 제대로 써 줄게.
      notes:
        - phrase: a close call
          meaning: 아슬아슬한 순간
          explanation: 사고나 큰 실수를 간발의 차로 피했을 때 써요.
    - id: s-7218-08
      speaker: Blake
      english: Please do, and I'll send it to the artist tonight.
      korean: 부탁해. 오늘 밤에 타투이스트한테 보낼게.

- id: d-7219
  level: B1
  topic: Culture
  title: A New Year's visit to a fortune teller
  voices: { Ian: male, Boram: female }
  sentences:
    - id: s-7219-00
      speaker: Ian
      english: You're an engineer, so I'm surprised you go to a fortune teller.
      korean: 엔지니어인 네가 점을 보러 다닌다니 의외다.
    - id: s-7219-01
      speaker: Boram
      english: Lots of people here go in January, whether they believe it or not.
      korean: 여기선 믿든 안 믿든 1월에 많이들 가.
    - id: s-7219-02
      speaker: Ian
      english: Does she read your palm or use cards?
      spoken: Does she reed your palm or use cards?
      korean: 손금을 봐, 아니면 카드를 써?
      notes:
        - phrase: read your palm
          meaning: 손금을 보다
          explanation: 영어에서는 손금도 타로도 '읽는다'고 해요.
    - id: s-7219-03
      speaker: Boram
      english: Neither, it's all based on the date and hour you were born.
      korean: 둘 다 아니야. 전부 태어난 날짜와 시간으로 봐.
      notes:
        - phrase: based on
          meaning: ~을 바탕으로 한
          explanation: 판단의 근거나 영화의 원작을 말할 때 써요.
    - id: s-7219-04
      speaker: Ian
      english: What do you do if she gives you bad news?
      korean: 안 좋은 얘기를 들으면 어떡해?
    - id: s-7219-05
      speaker: Boram
      english: I remember the good parts and drive a little more carefully.
      korean: 좋은 얘기만 기억하고 운전을 좀 더 조심하지.
    - id: s-7219-06
      speaker: Boram
      english: Mostly it's a chance to get my worries off my chest.
      korean: 사실은 걱정을 털어놓는 기회에 가까워.
      notes:
        - phrase: off my chest
          meaning: 속에서 털어 낸
          explanation: get과 함께 써서 가슴을 누르던 말을 하고 후련해진다는 뜻이에요.
    - id: s-7219-07
      speaker: Ian
      english: When you put it like that, I wouldn't mind trying it.
      korean: 그렇게 말하니까 나도 한번 해 보고 싶네.
    - id: s-7219-08
      speaker: Boram
      english: Then ask your mom what time you were born.
      korean: 그럼 어머니께 너 몇 시에 태어났는지 여쭤봐.

- id: d-7220
  level: B1
  topic: Culture
  title: Red drinks on Juneteenth
  voices: { Loretta: female, Sejin: male }
  sentences:
    - id: s-7220-00
      speaker: Sejin
      english: Thanks for inviting me, but I have to admit I know nothing about Juneteenth.
      korean: 초대 감사해요. 그런데 솔직히 준틴스에 대해 아는 게 없어요.
      notes:
        - phrase: I have to admit
          meaning: 솔직히 인정하자면
          explanation: 말하기 조금 부끄러운 사실 앞에 붙여요.
    - id: s-7220-01
      speaker: Loretta
      english: It marks the day enslaved people in Texas were finally told they were free.
      korean: 텍사스의 노예들이 마침내 자유라는 말을 들은 날을 기념해요.
      notes:
        - phrase: marks
          meaning: 기념하다
          explanation: 날짜나 행사를 주어로 그날의 의미를 설명할 때 써요.
    - id: s-7220-02
      speaker: Sejin
      english: Why do you say "finally"?
      korean: 왜 '마침내'라고 하세요?
    - id: s-7220-03
      speaker: Loretta
      english: Freedom had been declared more than two years earlier.
      korean: 해방은 그보다 2년도 더 전에 선언됐거든요.
    - id: s-7220-04
      speaker: Loretta
      english: My great-great-grandmother was there, and we've celebrated ever since.
      korean: 우리 고조할머니가 그 자리에 계셨고, 그 뒤로 줄곧 기념해 왔어요.
    - id: s-7220-05
      speaker: Sejin
      english: We have a day like that in August, when Korea became free.
      korean: 저희도 8월에 그런 날이 있어요. 한국이 해방된 날이요.
    - id: s-7220-06
      speaker: Sejin
      english: Is there a reason all the drinks are red?
      korean: 음료가 다 빨간 데는 이유가 있나요?
    - id: s-7220-07
      speaker: Loretta
      english: I was taught that red stands for the strength of our people.
      korean: 빨간색은 우리 조상들의 강인함을 상징한다고 배웠어요.
      notes:
        - phrase: stands for
          meaning: ~을 상징하다
          explanation: 약자가 무엇의 줄임말인지 말할 때도 써요.
    - id: s-7220-08
      speaker: Loretta
      english: Take a glass, because my father's about to read the family names.
      korean: 한 잔 들어요. 아버지가 곧 조상들 이름을 읽으실 거예요.

- id: d-7221
  level: B1
  topic: Culture
  title: The lunch I used to hide
  voices: { Connie: female, Arjun: male }
  sentences:
    - id: s-7221-00
      speaker: Connie
      english: The supermarket is sold out of frozen kimbap again.
      korean: 마트에 냉동 김밥이 또 다 팔렸더라.
    - id: s-7221-01
      speaker: Arjun
      english: You must be happy that Korean food has caught on.
      korean: 한국 음식이 유행해서 기쁘겠다.
      notes:
        - phrase: caught on
          meaning: 유행하게 됐다
          explanation: 낯설던 것이 사람들 사이에 퍼져 자리 잡을 때 써요.
    - id: s-7221-02
      speaker: Connie
      english: I am, but I have mixed feelings about it.
      korean: 기쁘긴 한데 마음이 복잡해.
      notes:
        - phrase: mixed feelings
          meaning: 복잡한 심정
          explanation: 좋은 마음과 싫은 마음이 함께 들 때 복수형으로 써요.
    - id: s-7221-03
      speaker: Connie
      english: When I brought it to school, the other kids held their noses.
      korean: 내가 학교에 싸 갔을 땐 애들이 코를 막았거든.
    - id: s-7221-04
      speaker: Arjun
      english: I went through the same thing with my mom's curry.
      korean: 나도 엄마 카레 때문에 똑같은 일을 겪었어.
    - id: s-7221-05
      speaker: Arjun
      english: I used to eat it behind the gym as fast as I could.
      spoken: I yoost to eat it behind the gym as fast as I could.
      korean: 체육관 뒤에서 최대한 빨리 먹곤 했지.
    - id: s-7221-06
      speaker: Connie
      english: I did something worse and threw mine away for a whole year.
      korean: 난 더 심했어. 1년 내내 도시락을 버렸거든.
    - id: s-7221-07
      speaker: Arjun
      english: Did your mother ever find out?
      korean: 어머니가 알게 되셨어?
    - id: s-7221-08
      speaker: Connie
      english: She never said a word, but one day she started packing sandwiches.
      korean: 한마디도 안 하셨는데 어느 날부터 샌드위치를 싸 주시더라.
    - id: s-7221-09
      speaker: Connie
      english: She'd been getting up at five to roll that kimbap.
      korean: 그 김밥 마느라 매일 5시에 일어나셨는데.
    - id: s-7221-10
      speaker: Arjun
      english: You were eight, and you just wanted to fit in.
      korean: 넌 여덟 살이었고 그냥 애들이랑 어울리고 싶었던 거야.
      notes:
        - phrase: fit in
          meaning: 무리에 어울리다
          explanation: 튀지 않고 집단의 일원으로 받아들여진다는 뜻이에요.
    - id: s-7221-11
      speaker: Connie
      english: Now the girl who picked on me posts videos about kimchi.
      korean: 나 괴롭히던 애가 지금은 김치 영상을 올려.
      notes:
        - phrase: picked on
          meaning: 괴롭혔다
          explanation: 한 사람만 골라 되풀이해서 놀리거나 못살게 굴 때 써요.
    - id: s-7221-12
      speaker: Arjun
      english: People grow up, I guess. What does your son take for lunch?
      korean: 사람은 크면 달라지나 봐. 네 아들은 점심으로 뭐 가져가?
    - id: s-7221-13
      speaker: Connie
      english: Kimbap, and he asks for extra to share with his friends.
      korean: 김밥. 친구들이랑 나눠 먹게 더 싸 달라고 해.
    - id: s-7221-14
      speaker: Arjun
      english: Have you ever told your mother that?
      korean: 어머니께 그 얘기 해 드린 적 있어?
    - id: s-7221-15
      speaker: Connie
      english: No, and I've never apologized for those lunches, either.
      korean: 아니, 그 도시락 일을 사과한 적도 없어.
    - id: s-7221-16
      speaker: Arjun
      english: I think it would mean a lot to her.
      korean: 어머니께 큰 의미가 될 것 같은데.
      notes:
        - phrase: mean a lot
          meaning: 큰 의미가 있다
          explanation: 고마움을 깊이 전할 때도 It means a lot to me라고 해요.
    - id: s-7221-17
      speaker: Connie
      english: I'll go over on Sunday and ask her to teach me her recipe.
      korean: 일요일에 가서 엄마 방식대로 가르쳐 달라고 해야겠다.

- id: d-7222
  level: B1
  topic: Culture
  title: Comfortable silence in Finland
  voices: { Aino: female, Rick: male }
  sentences:
    - id: s-7222-00
      speaker: Rick
      english: You haven't said a word for twenty minutes. Did I upset you?
      korean: 20분째 한마디도 없으신데, 제가 기분 상하게 했나요?
    - id: s-7222-01
      speaker: Aino
      english: Not at all, I was thinking how well we were getting along.
      korean: 전혀요. 우리가 참 잘 맞는다고 생각하던 중이었어요.
      notes:
        - phrase: getting along
          meaning: 사이좋게 지내는
          explanation: 마음이 잘 맞는 상대는 with로 이어요.
    - id: s-7222-02
      speaker: Aino
      english: In Finland, we don't feel the need to fill every silence.
      korean: 핀란드에서는 침묵을 매번 말로 채워야 한다고 느끼지 않아요.
    - id: s-7222-03
      speaker: Rick
      english: That's a relief. Then let's just enjoy the lake.
      korean: 다행이네요. 그럼 그냥 호수나 감상하죠.

- id: d-7223
  level: B1
  topic: Culture
  title: A jar that isn't quite round
  voices: { Guide: male, Paulette: female }
  sentences:
    - id: s-7223-00
      speaker: Paulette
      english: Why is this plain white jar a national treasure?
      korean: 이 밋밋한 흰 항아리가 왜 국보예요?
    - id: s-7223-01
      speaker: Paulette
      english: It isn't even round, and it leans to one side.
      korean: 동그랗지도 않고 한쪽으로 기울었잖아요.
    - id: s-7223-02
      speaker: Guide
      english: It was too big to make in one piece, so two bowls were joined.
      korean: 한 번에 빚기엔 너무 커서 사발 두 개를 이어 붙였어요.
      notes:
        - phrase: in one piece
          meaning: 한 덩어리로
          explanation: 사람이나 짐이 '무사히' 도착했다고 할 때도 써요.
    - id: s-7223-03
      speaker: Guide
      english: In the fire, each half changed shape in its own way.
      korean: 가마 안에서 위아래가 제각각 모양이 변한 거죠.
    - id: s-7223-04
      speaker: Paulette
      english: Why didn't the potter throw it out and start over?
      korean: 도공은 왜 버리고 새로 만들지 않았을까요?
      notes:
        - phrase: start over
          meaning: 처음부터 다시 하다
          explanation: 미국 영어에서 over는 '다시'라는 뜻으로도 써요.
    - id: s-7223-05
      speaker: Guide
      english: We can't know for sure, but many people find it warmer this way.
      korean: 확실히는 모르지만 이래서 더 따뜻하다고 느끼는 분이 많아요.
    - id: s-7223-06
      speaker: Guide
      english: Try walking around it slowly, and tell me what you notice.
      korean: 천천히 한 바퀴 돌아 보시고 뭐가 보이는지 말씀해 주세요.
    - id: s-7223-07
      speaker: Paulette
      english: It looks different from every side, just like the changing moon.
      korean: 보는 쪽마다 달라요. 달이 차고 기우는 것처럼요.
    - id: s-7223-08
      speaker: Paulette
      english: I have to say, it's starting to grow on me.
      korean: 점점 마음에 들기 시작하네요.
      notes:
        - phrase: grow on me
          meaning: 점점 좋아지다
          explanation: 처음엔 별로였던 대상이 주어가 돼요.

- id: d-7224
  level: B1
  topic: Culture
  title: A party in the parking lot
  voices: { Dee: female, Jaemin: male, Buck: male-2 }
  sentences:
    - id: s-7224-00
      speaker: Jaemin
      english: Why are we at the stadium five hours before the game?
      korean: 왜 경기 다섯 시간 전에 경기장에 온 거예요?
    - id: s-7224-01
      speaker: Dee
      english: We're tailgating, which means having a party behind your truck.
      korean: 테일게이팅 하려고요. 트럭 뒤에서 파티하는 거예요.
      notes:
        - phrase: tailgating
          meaning: 경기 전 주차장 파티
          explanation: 트럭 뒷문인 tailgate에서 온 말이에요. 운전 중에는 앞차에 바짝 붙는다는 뜻이에요.
    - id: s-7224-02
      speaker: Buck
      english: My family has parked in this same spot for three generations.
      korean: 우리 집안은 3대째 바로 이 자리에 주차해요.
    - id: s-7224-03
      speaker: Jaemin
      english: Did all of you go to this university?
      korean: 다들 이 대학을 나오셨어요?
    - id: s-7224-04
      speaker: Buck
      english: None of us did, but around here you're born rooting for the team.
      korean: 아무도 안 나왔죠. 하지만 이 동네에선 태어날 때부터 이 팀을 응원해요.
      notes:
        - phrase: rooting for
          meaning: ~을 응원하는
          explanation: 소리 내지 않고 마음으로 편드는 것까지 포함해요.
    - id: s-7224-05
      speaker: Jaemin
      english: Those people are wearing the other team's colors, and they're coming over.
      korean: 저 사람들 상대 팀 색 옷을 입었는데 이쪽으로 와요.
    - id: s-7224-06
      speaker: Dee
      english: We'll give them a hard time, and then we'll give them some ribs.
      korean: 좀 놀려 주고 나서 갈비를 나눠 줄 거예요.
      notes:
        - phrase: give them a hard time
          meaning: 짓궂게 놀리다
          explanation: 장난으로 놀릴 때도, 정말 곤란하게 할 때도 써요.
    - id: s-7224-07
      speaker: Jaemin
      english: I wish I'd brought something to share.
      korean: 저도 나눠 먹을 걸 가져올 걸 그랬어요.
    - id: s-7224-08
      speaker: Buck
      english: There's another game in two weeks, and I'll save you half the grill.
      korean: 2주 뒤에 또 경기가 있으니 그릴 절반을 비워 둘게요.

- id: d-7225
  level: B1
  topic: Culture
  title: A dream about a giant peach
  voices: { Yewon: female, Colby: male }
  sentences:
    - id: s-7225-00
      speaker: Yewon
      english: My mom called to ask if I'm pregnant, and we haven't told anyone!
      korean: 엄마가 전화해서 나보고 임신했냐고 물으셨어. 아직 아무한테도 말 안 했는데!
    - id: s-7225-01
      speaker: Colby
      english: I swear I haven't said a thing, so how did she figure it out?
      korean: 난 맹세코 아무 말 안 했어. 어떻게 알아내셨지?
      notes:
        - phrase: figure it out
          meaning: 알아내다
          explanation: 누가 알려 준 게 아니라 스스로 따져서 알게 됐을 때 써요.
    - id: s-7225-02
      speaker: Yewon
      english: She dreamed that a huge peach rolled into her arms.
      korean: 커다란 복숭아가 품으로 굴러 들어오는 꿈을 꾸셨대.
    - id: s-7225-03
      speaker: Colby
      english: What does a peach have to do with a baby?
      korean: 복숭아가 아기랑 무슨 상관이야?
      notes:
        - phrase: have to do with
          meaning: ~와 관련이 있다
          explanation: 의무의 have to와는 무관해요. 상관없다는 have nothing to do with예요.
    - id: s-7225-04
      speaker: Yewon
      english: Koreans say someone in the family has a special dream before a birth.
      korean: 한국에선 아기가 태어나기 전에 가족 중 누가 특별한 꿈을 꾼다고 해.
    - id: s-7225-05
      speaker: Yewon
      english: Mine was a golden fish, and I loved hearing about it as a child.
      korean: 내 태몽은 황금 잉어였는데, 어릴 때 그 얘기 듣는 게 참 좋았어.
    - id: s-7225-06
      speaker: Colby
      english: So our baby already has a story. What did you tell her?
      korean: 그럼 우리 아기한테 벌써 이야기가 생긴 거네. 뭐라고 말씀드렸어?
    - id: s-7225-07
      speaker: Yewon
      english: I changed the subject, because I wanted us to tell her together.
      korean: 말을 돌렸어. 둘이 같이 말씀드리고 싶어서.
      notes:
        - phrase: changed the subject
          meaning: 화제를 돌렸다
          explanation: 곤란한 얘기를 피할 때 쓰고, 관사는 the를 써요.
    - id: s-7225-08
      speaker: Colby
      english: Then let's call her back right now.
      korean: 그럼 지금 바로 다시 전화드리자.

- id: d-7226
  level: B1
  topic: Culture
  title: The book was better
  voices: { Marian: female, Otis: male }
  sentences:
    - id: s-7226-00
      speaker: Marian
      english: They left out my favorite character and changed the ending.
      korean: 내가 제일 좋아하는 인물을 빼고 결말도 바꿨어.
      notes:
        - phrase: left out
          meaning: 빼 버렸다
          explanation: 일부러 뺀 것에도, 실수로 빠뜨린 것에도 써요.
    - id: s-7226-01
      speaker: Otis
      english: They had to squeeze six hundred pages into two hours.
      korean: 600쪽을 두 시간에 욱여넣어야 했잖아.
    - id: s-7226-02
      speaker: Marian
      english: I know, but the movie just doesn't do the book justice.
      korean: 알아, 그래도 영화가 원작의 진가를 못 살렸어.
      notes:
        - phrase: do the book justice
          meaning: 원작의 진가를 살리다
          explanation: 사진이 실물만 못하다고 할 때도 같은 틀을 써요.
    - id: s-7226-03
      speaker: Otis
      english: It made me want to read it, so can I borrow your copy?
      korean: 난 영화 보고 읽고 싶어졌는데, 네 책 빌려줄래?

- id: d-7227
  level: B1
  topic: Culture
  title: Bless your heart
  voices: { Dongha: male, Savannah: female }
  sentences:
    - id: s-7227-00
      speaker: Dongha
      english: People in Georgia are so kind. Three of them blessed my heart today.
      spoken: People in Georgia are so kind. Three of them blest my heart today.
      korean: 조지아 사람들은 정말 친절해. 오늘만 세 명이 내 마음을 축복해 줬어.
    - id: s-7227-01
      speaker: Savannah
      english: What exactly were you doing when they said "bless your heart"?
      korean: 그 사람들이 '블레스 유어 하트'라고 했을 때 정확히 뭘 하고 있었는데?
      notes:
        - phrase: bless your heart
          meaning: 아이고, 딱해라
          explanation: 미국 남부에서 진심 어린 위로로도, 어리숙하다는 은근한 핀잔으로도 써요.
    - id: s-7227-02
      speaker: Dongha
      english: I was trying to park, and it took me a while.
      korean: 주차하고 있었는데 좀 오래 걸렸어.
    - id: s-7227-03
      speaker: Savannah
      english: Down here, that can be a polite way of saying you're hopeless.
      korean: 여기 남부에선 그게 구제 불능이라는 말을 점잖게 하는 걸 수도 있어.

- id: d-7228
  level: B1
  topic: Culture
  title: Why is it called army stew?
  voices: { Grandma: female, Jason: male }
  sentences:
    - id: s-7228-00
      speaker: Jason
      english: Grandma, why does this Korean stew have hot dogs and cheese in it?
      korean: 할머니, 이 찌개는 한국 음식인데 왜 소시지랑 치즈가 들어 있어요?
    - id: s-7228-01
      speaker: Grandma
      english: It dates back to the years right after the war.
      korean: 전쟁 직후에 생긴 음식이란다.
      notes:
        - phrase: dates back to
          meaning: ~로 거슬러 올라가다
          explanation: 지금도 남아 있는 것의 기원은 보통 현재형으로 말해요.
    - id: s-7228-02
      speaker: Grandma
      english: Meat was hard to come by, except near the American army bases.
      korean: 미군 부대 근처 말고는 고기를 구하기가 힘들었어.
      notes:
        - phrase: hard to come by
          meaning: 구하기 힘든
          explanation: 여기서 come by는 '들르다'가 아니라 '손에 넣다'예요.
    - id: s-7228-03
      speaker: Jason
      english: So people cooked with whatever the soldiers didn't eat?
      korean: 그럼 군인들이 안 먹은 걸로 요리한 거예요?
    - id: s-7228-04
      speaker: Grandma
      english: We made do with what we had and added kimchi.
      korean: 있는 걸로 어떻게든 때우면서 김치를 넣었지.
      notes:
        - phrase: made do with
          meaning: ~으로 그럭저럭 때웠다
          explanation: 원하는 게 없어서 아쉬운 대로 버텼다는 뜻이에요.
    - id: s-7228-05
      speaker: Jason
      english: My friends in New York wait in line an hour for this.
      korean: 뉴욕에 있는 제 친구들은 이거 먹으려고 한 시간씩 줄 서요.
    - id: s-7228-06
      speaker: Grandma
      english: Your grandfather would never touch it, because it reminded him of being poor.
      korean: 네 할아버지는 가난하던 때가 생각난다고 입에도 안 대셨어.
    - id: s-7228-07
      speaker: Jason
      english: Does it make you feel that way, too?
      korean: 할머니도 그런 기분이 드세요?
    - id: s-7228-08
      speaker: Grandma
      english: No, it reminds me that my mother kept six children alive.
      korean: 아니, 난 우리 어머니가 여섯 남매를 살려 내신 게 생각나.

- id: d-7229
  level: B1
  topic: Culture
  title: Older by just one year
  voices: { Garrett: male, Yoojung: female, Sanghyun: male-2 }
  sentences:
    - id: s-7229-00
      speaker: Garrett
      english: You two are such good friends, so why don't you use his name?
      korean: 둘이 그렇게 친한데 왜 이름을 안 불러?
    - id: s-7229-01
      speaker: Yoojung
      english: He's a year older, so I call him by a word for big brother.
      korean: 한 살 많아서 오빠라고 부르는 거야.
    - id: s-7229-02
      speaker: Garrett
      english: So you're not actually related? I've been confused for months.
      korean: 그럼 진짜 남매가 아니야? 몇 달 동안 헷갈렸잖아.
      notes:
        - phrase: related
          meaning: 혈연인, 친척인
          explanation: 사람끼리 related라고 하면 가족이나 친척 관계라는 뜻이에요.
    - id: s-7229-03
      speaker: Sanghyun
      english: We use family words for almost everyone, even the lady at the diner.
      korean: 우린 거의 누구한테나 가족 호칭을 써. 식당 아주머니한테도.
    - id: s-7229-04
      speaker: Garrett
      english: Does one year really matter that much?
      korean: 한 살 차이가 정말 그렇게 중요해?
      notes:
        - phrase: matter
          meaning: 중요하다
          explanation: 동사라서 be 없이 써요. 의문문과 부정문에 특히 자주 나와요.
    - id: s-7229-05
      speaker: Sanghyun
      english: It does, and it means I'm expected to look out for her.
      korean: 중요하지. 내가 얘를 챙겨야 한다는 뜻이거든.
      notes:
        - phrase: look out for
          meaning: ~을 챙겨 주다
          explanation: 손해나 위험이 없도록 곁에서 신경 써 준다는 뜻이에요.
    - id: s-7229-06
      speaker: Yoojung
      english: He usually pays for dinner, too. What year were you born?
      korean: 밥도 보통 오빠가 사. 넌 몇 년생이야?
    - id: s-7229-07
      speaker: Garrett
      english: I have a feeling I shouldn't answer that until we've paid.
      korean: 계산 끝나기 전엔 대답하면 안 될 것 같은 느낌인데.

- id: d-7230
  level: B1
  topic: Culture
  title: Eight nights of candles
  voices: { Miriam: female, Hansol: male }
  sentences:
    - id: s-7230-00
      speaker: Hansol
      english: Is Hanukkah basically the Jewish version of Christmas?
      korean: 하누카는 쉽게 말해 유대교의 크리스마스 같은 거예요?
    - id: s-7230-01
      speaker: Miriam
      english: People often assume that, but they just fall around the same time.
      korean: 그렇게들 생각하는데 시기가 비슷할 뿐이에요.
      notes:
        - phrase: fall
          meaning: (날짜가) ~에 해당하다
          explanation: 명절이 무슨 요일인지 말할 때도 fall on a Monday처럼 써요.
    - id: s-7230-02
      speaker: Miriam
      english: The story goes that one day's oil kept the temple lamp burning for eight.
      korean: 하루치 기름으로 성전의 등불이 8일 동안 탔다는 이야기가 전해져요.
      notes:
        - phrase: The story goes that
          meaning: 전해지는 이야기로는
          explanation: 사실 여부를 따지지 않고 전설이나 소문을 소개할 때 써요.
    - id: s-7230-03
      speaker: Hansol
      english: So that's why you light one more candle every night.
      korean: 그래서 밤마다 초를 하나씩 더 켜는 거군요.
    - id: s-7230-04
      speaker: Miriam
      english: Right, and it's also why we eat food that's fried in oil.
      korean: 맞아요, 기름에 부친 음식을 먹는 것도 그래서고요.
    - id: s-7230-05
      speaker: Miriam
      english: Help yourself to a potato pancake while they're still hot.
      korean: 뜨거울 때 감자 팬케이크 드세요.
      notes:
        - phrase: Help yourself to
          meaning: ~을 마음껏 들다
          explanation: 직접 덜어 먹으라고 권하는 말로, 음식은 to 뒤에 와요.
    - id: s-7230-06
      speaker: Hansol
      english: This tastes exactly like what my mother makes on rainy days!
      korean: 비 오는 날 어머니가 해 주시는 감자전이랑 맛이 똑같아요!
    - id: s-7230-07
      speaker: Miriam
      english: Does she serve them with applesauce, too?
      korean: 어머니도 사과 소스를 곁들이세요?
    - id: s-7230-08
      speaker: Hansol
      english: No, with soy sauce. I'll make a dip for you to try.
      korean: 아니요, 간장이요. 맛보시게 제가 양념장을 만들어 드릴게요.
